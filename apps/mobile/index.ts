import { registerRootComponent } from 'expo';
import { App } from '@/app/App';
import '@/app/global.css';

registerRootComponent(App);
