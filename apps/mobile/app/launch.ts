import * as SplashScreen from 'expo-splash-screen';
import { toast } from '@/components/ui';
import { defineBackgroundCatchUp } from '@/features/push';
import { i18n } from '@/locales';
import { startCrashReports } from '@/platform/crashReports';
import { cacheAppForOffline } from '@/platform/offlineCopy';
import { clearPickedFiles } from '@/platform/pickFile';

/** What happens once per process, before the first render. */
export function launch(): void {
  void startCrashReports();
  defineBackgroundCatchUp();
  clearPickedFiles();
  void SplashScreen.preventAutoHideAsync();
  cacheAppForOffline((restart) =>
    toast.info(i18n.t('update.ready'), { label: i18n.t('update.restart'), onPress: restart }),
  );
}
