import { screen, waitFor } from '@testing-library/react-native';
import { goTo, setTime, tap, toggle } from '../../../test/actions.ts';
import { aCheckIn, aPlan, dad, mia } from '../../../test/journal.ts';
import { killApp, openApp } from '../../../test/render-app.tsx';
import { testServices } from '../../../test/stand-ins/test-services.tsx';
import { REMINDER_TIMES } from './reminders.ts';

const plan = aPlan({ endDate: '2027-03-03' });

async function openWithReminder({ journal = [], active = mia } = {}) {
  const services = testServices();
  services.permissions.set('notifications', true);
  const phone = await openApp({
    services,
    journal: [mia, dad, plan, ...journal],
    active,
    prepare: (store) => store.write(({ saveSetting }) => saveSetting(REMINDER_TIMES, { [plan.id]: '21:00' })),
  });
  await expectReminders(phone, ['2027-03-02T21:00', '2027-03-03T21:00']);
  return phone;
}

function expectReminders(phone, times) {
  return waitFor(() => expect(phone.reminders.scheduled().map(({ at }) => at)).toEqual(times));
}

async function openPlanEditor() {
  await goTo('/plans');
  await tap(/^Edit the plan/);
}

test('a reminder is scheduled for each day to the plan’s end', async () => {
  const phone = await openApp({ journal: [mia, plan] });
  await openPlanEditor();

  await toggle('Daily reminder');
  await setTime('Remind at', '20:30');
  await tap('Save');

  await expectReminders(phone, ['2027-03-02T20:30', '2027-03-03T20:30']);
});

test('without the permission the plan is saved and nothing is said', async () => {
  const phone = await openApp({ journal: [mia, plan] });
  phone.permissions.set('notifications', false);
  await openPlanEditor();

  await toggle('Daily reminder');
  await tap('Save');

  await screen.findByRole('button', { name: 'New plan' });
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('today’s reminder goes once the day is met', async () => {
  const phone = await openWithReminder({ journal: [aCheckIn({ minutes: 20 })] });

  await tap('Start check-in');
  await tap('Save');

  await expectReminders(phone, ['2027-03-03T21:00']);
});

test('deleting the plan cancels its reminders', async () => {
  const phone = await openWithReminder();
  await openPlanEditor();

  await tap('Delete plan');
  await phone.dialogs.answer('Delete');

  await expectReminders(phone, []);
});

test('deleting the member cancels their reminders', async () => {
  const phone = await openWithReminder();
  await goTo({ pathname: '/member', params: { id: mia.id } });

  await tap('Delete member');
  await phone.dialogs.answer('Delete');

  await expectReminders(phone, []);
});

test('closing the app keeps the reminders', async () => {
  const phone = await openWithReminder();

  await killApp(phone);

  expect(phone.reminders.scheduled()).toHaveLength(2);
});

test.each([
  ['another member', dad],
  ['no one', null],
])('tapping a reminder while %s is active logs for the reminder’s member', async (_, active) => {
  const phone = await openWithReminder({ journal: [aCheckIn({ minutes: 20 })], active });

  phone.reminders.tap(mia.id);
  await tap('Save');

  await expectReminders(phone, ['2027-03-03T21:00']);
});
