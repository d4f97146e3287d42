import { fireEvent, screen } from '@testing-library/react-native';
import { fill, openApp, press, school } from '@/testing';

type Element = ReturnType<typeof screen.getByRole>;

/** As on a phone, the views around a control are first asked whether they take the touch. */
async function tap(control: Element, timestamp: number) {
  const event = { nativeEvent: { pageX: 195, pageY: 800, timestamp } };
  for (let view = control.parent; view; view = view.parent) {
    if (view.props.onStartShouldSetResponderCapture?.(event)) return;
  }
  await fireEvent.press(control);
}

test('the second half of a double tap on Save does not land on the tab beneath', async () => {
  await openApp(await school.student(), 'schedule');
  await press('Add slot');
  await fill('Subject', 'Biology');
  await tap(screen.getByRole('button', { name: 'Save' }), 1000);

  const messages = await screen.findByRole('tab', { name: 'Messages' });
  await tap(messages, 1200);
  expect(messages).not.toBeSelected();
  await tap(messages, 1600);
  expect(messages).toBeSelected();
});
