import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { reportCrash, startCrashReports } from '@/platform/crashReports';
import { openApp, press, school } from '@/testing';
import { sent } from '@/testing/native/@react-native-firebase/crashlytics';

jest.mock('expo-constants', () => ({ expoConfig: {} }));
jest.mock('@/features/help/HelpScreen', () => ({
  HelpScreen() {
    throw new RangeError('Ana Ruiz scored 4');
  },
}));

async function startBuild({ crashReports }: { crashReports: boolean }) {
  Constants.expoConfig.extra = { crashReports };
  const release = jest.replaceProperty(globalThis, '__DEV__', false);
  await startCrashReports();
  release.restore();
}

afterEach(() => void sent.splice(0));

test('a build without Firebase files sends nothing', async () => {
  await startBuild({ crashReports: false });
  reportCrash(new Error('Failed'));
  expect(sent).toEqual([]);
});

test('an uncaught error is reported without its message', async () => {
  await startBuild({ crashReports: true });
  ErrorUtils.getGlobalHandler()(new TypeError('Ana Ruiz scored 4'), true);
  expect(sent).toEqual([new Error('TypeError')]);
});

test('a screen that fails is reported, and offers a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await startBuild({ crashReports: true });
  await openApp(await school.student());

  await press('Help');
  await screen.findByRole('heading', { name: 'Something went wrong' });
  expect(sent).toEqual([new Error('RangeError')]);

  await press('Back');
  await screen.findByRole('heading', { name: 'Library' });
});
