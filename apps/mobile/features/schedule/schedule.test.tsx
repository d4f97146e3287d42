import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  choose,
  fill,
  openApp,
  pickDateTime,
  press,
  restartApp,
  school,
  setAppState,
  setOnline,
} from '@/testing';

async function fillSlot(subject: string, start: string, end: string) {
  await press('Add slot');
  await fill('Subject', subject);
  await choose('Weekday', 'Wednesday');
  await pickDateTime('Start', start);
  await pickDateTime('End', end);
}

test('Acceptance 11: Schedule validation', async () => {
  await openApp(await school.student(), 'schedule');
  await screen.findByText('No classes yet');
  await fillSlot('Biology', '10:00', '09:00');
  await press('Save');
  await screen.findByText('End must be after start');

  await pickDateTime('End', '00:00');
  await screen.findByText(/For midnight, enter 11:59\sPM/);

  await pickDateTime('End', '11:00');
  await press('Save');
  await screen.findByRole('button', { name: /^Biology, Wednesday, 10:00\sAM – 11:00\sAM$/ });
});

test('overlapping slots are saved offline, edited by long press, and synced', async () => {
  const student = await school.student();
  await openApp(student, 'schedule');
  setOnline(false);
  await fillSlot('Biology', '09:00', '10:00');
  await press('Save');
  await screen.findByText('1 class a week');
  await fillSlot('Choir', '09:30', '10:30');
  await screen.findByText(/^Overlaps Biology/);
  await press('Save');
  await screen.findByText('2 classes a week');

  await restartApp('schedule');
  await fireEvent(await screen.findByRole('button', { name: /^Choir.*Overlaps/ }), 'longPress');
  await press('Edit');
  await fill('Room', 'Hall');
  await press('Save');
  await screen.findByRole('button', { name: /^Choir.*Hall/ });
  await fireEvent(screen.getByRole('button', { name: /^Biology/ }), 'longPress');
  await press('Delete');
  await screen.findByText('1 class a week');

  setOnline(true);
  await waitFor(async () => {
    const { slots } = await student.call('getChanges');
    expect(slots).toMatchObject([{ subject: 'Choir', weekday: 3, start: '09:30', room: 'Hall' }]);
  });
});

test('today moves on while the app is in the background', async () => {
  await openApp(await school.student(), 'schedule');
  const weekday = jest.spyOn(Date.prototype, 'getDay').mockReturnValue(0);
  await fillSlot('Biology', '09:00', '10:00');
  await press('Save');
  await screen.findByLabelText('Sunday, today');

  await setAppState('background');
  weekday.mockReturnValue(1);
  await setAppState('active');
  await screen.findByLabelText('Monday, today');
  weekday.mockRestore();
});
