import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import '@/app/global.css';
import { launch } from '@/app/launch';

launch();
registerRootComponent(App);
