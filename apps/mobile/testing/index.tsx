import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, Linking, Platform } from 'react-native';
import { App } from '@/app/App';
import { launch } from '@/app/launch';
import { closeAppDevice, openAppDevice } from '@/data';
import { School, type Person } from '../../../tools/testing/school';
import { DateTimePickerAndroid } from './native/@react-native-community/datetimepicker';
import { relayUrl, serverUrl } from './network';

export { holdReply, loseReply, setOnline, setServerReachable } from './network';
export { pressSystemBack, setAppState } from './system';
export type { Person };

export const school = new School(serverUrl);

const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Renders the whole app. `path` is an address under `/app/`, opened as a link would be. */
export async function launchApp(path?: string) {
  Dimensions.set({ window: phone, screen: phone });
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `textbook://app/${path}` : null);
  launch();
  await render(<App />);
  await screen.findAllByRole('button');
}

/** Launches a fresh install that knows the server. With a person, it is signed in and up to date. */
export async function openApp(person?: Person, path?: string) {
  const device = await openAppDevice();
  await device.setServer(await relayUrl());
  if (person) {
    await device.signIn({ email: person.email, password: person.password });
    const { store } = device.store.getState().account!;
    await waitFor(() => expect(store.getState().sync.status).toBe('live'));
  }
  await launchApp(path);
}

/** Waits until the app has sent all that it had queued, and has heard of all that has changed. */
export async function caughtUp() {
  const { store, catchUp } = (await openAppDevice()).store.getState().account!;
  await waitFor(() => expect(store.getState().outbox).toEqual([]));
  await act(catchUp);
}

/** Kills the app and starts it from what it has stored. */
export async function restartApp(path?: string) {
  await cleanup();
  await closeAppDevice();
  await launchApp(path);
}

/** Waits for a control to be there and enabled, and presses it. Of several, the last is on top. */
export async function press(name: string | RegExp, role = 'button') {
  const found = await screen.findAllByRole(role, { name, disabled: false });
  await fireEvent.press(found.at(-1)!);
}

export async function fill(label: string | RegExp, text: string) {
  const inputs = await waitFor(() => {
    const found = screen.getAllByLabelText(label).filter(({ type }) => type === 'TextInput');
    expect(found).not.toHaveLength(0);
    return found;
  });
  await fireEvent.changeText(inputs.at(-1)!, text);
}

/** Picks an option of a `Select`. */
export async function choose(label: string, option: string | RegExp) {
  await press(label, 'combobox');
  // The list is a window of its own on a phone, but here a child of its hidden, untouchable anchor.
  const row = await screen.findByRole('radio', { name: option, includeHiddenElements: true });
  await act(() => row.props.onClick());
}

/** Picks `HH:MM` in a `TimeField`, or `YYYY-MM-DD` in a `DateField`, with the system's picker. */
export async function pickDateTime(label: string, value: string) {
  const date = new Date(value.includes(':') ? `2024-01-01T${value}` : `${value}T00:00`);
  // Opens Android's dialog, or brings up the iOS control in an empty field.
  await fireEvent.press(await screen.findByLabelText(label));
  const picker =
    Platform.OS === 'ios'
      ? screen.getByLabelText(label).props
      : DateTimePickerAndroid.open.mock.lastCall[0];
  await act(() => picker.onValueChange({}, date));
}

export const openTab = (name: string) => press(new RegExp(`^${name}`), 'tab');
