import { expect, type Page } from '@playwright/test';
import { test } from './fixtures.ts';
import { choose, openTab, press, setTime, signIn, type } from './steps.ts';

test('a read-aloud that one parent logs shows on the other parent’s phone', async ({ openPhone }) => {
  const dadsPhone = await openPhone();
  await startFamilyWithMiaAndDad(dadsPhone);
  await addBook(dadsPhone, 'The Gruffalo');
  await logReadAloud(dadsPhone, 'The Gruffalo', '09:00', '09:25');

  const mumsPhone = await openPhone();
  await joinFamily(mumsPhone, await makeJoinCode(dadsPhone));
  await press(mumsPhone, 'Mia');

  await expect(mumsPhone.getByText('25 min today', { exact: true })).toBeVisible();
});

async function startFamilyWithMiaAndDad(phone: Page) {
  await signIn(phone);
  await press(phone, 'Start a family');
  await addMember(phone, 'Mia', 'Child');
  await addMember(phone, 'Dad', 'Parent');
  await press(phone, 'Mia');
}

async function addMember(phone: Page, name: string, role: string) {
  await press(phone, 'Add member');
  await type(phone, 'Name', name);
  await choose(phone, role);
  await press(phone, 'Save');
}

async function addBook(phone: Page, title: string) {
  await openTab(phone, 'Shelf');
  await press(phone, 'Manual');
  await type(phone, 'Title', title);
  await press(phone, 'Save');
  await phone.getByRole('link', { name: 'Go back' }).click();
}

async function logReadAloud(phone: Page, title: string, from: string, to: string) {
  await openTab(phone, 'Home');
  await press(phone, 'Start check-in');
  await choose(phone, title);
  await choose(phone, 'Dad');
  await setTime(phone, 'Started', from);
  await setTime(phone, 'Finished', to);
  await press(phone, 'Save');
}

async function makeJoinCode(phone: Page) {
  await openTab(phone, 'Me');
  await press(phone, /^Invite an adult/);
  await press(phone, 'Make a code');
  return phone.getByLabel('Join code:').innerText();
}

async function joinFamily(phone: Page, code: string) {
  await signIn(phone);
  await press(phone, 'Join with a code');
  await type(phone, 'Join code', code);
  await press(phone, 'Join');
}
