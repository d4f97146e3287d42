import { cleanup, configure } from '@testing-library/react-native';
import { AppState, View } from 'react-native';
// Under Jest, NativeWind leaves class names alone until this is loaded.
import 'react-native-css-interop/dist/runtime/components';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';
import { setUpTests } from 'react-native-reanimated';
import { WebSocket } from 'ws';
import { setDeviceLocale } from './native/expo-localization';
import { keychain } from './native/expo-secure-store';
import { deleteAllDatabases } from './native/expo-sqlite';
import { closeRelay, setOnline } from './network';
import './system';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Nothing is laid out here, so lists and drop-downs are told sizes.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measured = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measured(844),
    measureFirstChildLayout: measured(844),
    measureItemLayout: measured(50),
  };
});
jest
  .mocked(View.prototype.measureInWindow)
  .mockImplementation((report) => report(20, 200, 350, 48));

injectData(JSON.parse(process.env.TEST_STYLES!));
setUpTests();
configure({ asyncUtilTimeout: 20_000 });
jest.retryTimes(Number(process.env.TEST_RETRIES ?? 0), { logErrorsBeforeRetry: true });

// Like a phone's, it tells of a failed connection by closing, and never throws.
globalThis.WebSocket = class extends WebSocket {
  constructor(url: string) {
    super(url);
    this.on('error', () => undefined);
  }
};

// Compiling the app can block a test for longer than the server keeps an idle connection.
const { fetch } = globalThis;
globalThis.fetch = (url, init) =>
  fetch(url, { ...init, headers: { ...init?.headers, connection: 'close' } });

beforeEach(() => {
  // The server answers when it likes, so updates cannot all be inside act(). Tests wait with findBy.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await cleanup();
  // Required late, so that a test's own jest.mock() comes before the app's modules load.
  await require('@/data').closeAppDevice();
  deleteAllDatabases();
  keychain.clear();
  setDeviceLocale('en-US');
  setOnline(true);
  AppState.currentState = 'active';
});

afterAll(closeRelay);
