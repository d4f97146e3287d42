import * as SplashScreen from 'expo-splash-screen';
import { startCrashReports } from '@/platform/crashReports';
import { preparePage } from '@/platform/page';
import { clearPickedFiles } from '@/platform/pickFile';
import { prepareSignedIn } from './signedIn';

/** What happens once per process, before the first render. */
export function launch(): void {
  void startCrashReports();
  preparePage();
  prepareSignedIn();
  clearPickedFiles();
  void SplashScreen.preventAutoHideAsync();
}
