import Constants from 'expo-constants';
import { withoutMessage } from './withoutMessage';

let record: ((error: Error) => void) | undefined;

/** Starts Crashlytics, in builds that were made with a Firebase project's files. */
export async function startCrashReports(): Promise<void> {
  if (!Constants.expoConfig?.extra?.crashReports) return;
  // Loaded only now, since the package throws where its native half is not linked.
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  record = (error) => recordError(crashlytics, error);

  if (__DEV__) return;
  // Crashlytics has just made itself the global handler, and would send each message whole.
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, fatal) => handle(withoutMessage(error), fatal));
}

/** Reports an error that the app survived. */
export function reportCrash(error: unknown): void {
  record?.(withoutMessage(error));
}
