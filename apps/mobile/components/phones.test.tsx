// What differs between a phone and a browser in the design kit.
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { fill, openApp, press, school } from '@/testing';
import { confirmDiscard } from './modals';
import { toast, ToastHost } from './ui';
import { Select } from './ui/Select';

jest.mock('react-native/Libraries/Components/StatusBar/StatusBar', () => {
  const actual = jest.requireActual('react-native/Libraries/Components/StatusBar/StatusBar');
  if (require('react-native').Platform.OS === 'android') actual.default.currentHeight = 40;
  return actual;
});

const all = (matches: (node) => boolean) => screen.container.queryAll(matches);
const styleOf = (node) => StyleSheet.flatten(node.props.style) ?? {};

test('class names become native styles, in the chosen theme', async () => {
  await openApp(await school.student(), 'settings');
  const heading = await screen.findByRole('heading', { name: 'Settings' });
  expect(heading).toHaveStyle({ fontFamily: 'Inter_600SemiBold', color: 'rgba(47, 48, 53, 1)' });
  await press('Dark', 'radio');
  expect(heading).toHaveStyle({ color: 'rgba(250, 250, 250, 1)' });
});

test('a hairline is drawn on one side only', async () => {
  await openApp(await school.student());
  const [tabBar] = all(({ props }) => props.role === 'tablist');
  expect(tabBar).toHaveStyle({ borderTopWidth: 1, borderColor: 'rgba(213, 215, 219, 1)' });
  expect(styleOf(tabBar)).not.toHaveProperty('borderWidth');
});

test('a question over a dialog needs no second modal, and keeps what was typed', async () => {
  await openApp(await school.student());
  await press('Add subject');
  await fill('Name', 'Latin');

  let answer: Promise<boolean>;
  await act(() => void (answer = confirmDiscard()));
  await screen.findByRole('heading', { name: 'Discard your changes?' });
  expect(screen.queryByDisplayValue('Latin')).toBeNull();
  const modals = all(({ type }) => type === 'Modal');
  expect(modals).toHaveLength(1);

  // Android's back button.
  await fireEvent(modals[0], 'requestClose');
  expect(await answer).toBe(false);
  expect(screen.getByDisplayValue('Latin')).toBeOnTheScreen();
});

// On iOS a toast is moved natively, where a test cannot follow it.
const onAndroid = Platform.OS === 'android' ? test : () => undefined;

onAndroid('a toast stays above the keyboard', async () => {
  const keyboard = jest.mocked(useKeyboardState);
  const closed = keyboard.getMockImplementation();
  keyboard.mockImplementation((select) => select({ isVisible: true, height: 300 }));
  await render(<ToastHost />);
  keyboard.mockImplementation(closed);

  await act(() => toast.info('Copied'));
  const container = screen.getByTestId('toastAnimatedContainer');
  await waitFor(() => expect(styleOf(container).transform[0].translateY).toBeLessThan(-300));
});

test("a drop-down's anchor makes up for the status bar that its library adds on Android", async () => {
  await render(<Select label="Group" options={[]} value={undefined} onChange={jest.fn()} />);
  const [anchor] = all((node) => styleOf(node).pointerEvents === 'none');
  expect(-styleOf(anchor).top).toBe(Platform.OS === 'android' ? 40 : 0);
});
