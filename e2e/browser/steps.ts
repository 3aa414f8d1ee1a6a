import { expect, type Page } from '@playwright/test';
import { fillWithSample } from '../../dev/sample-family/seed.ts';
import { bodyOf } from '../../server/test/client.ts';
import { newEmail, newOwner } from '../../server/test/sign-in.ts';
import { server } from '../support/server.ts';

export function press(phone: Page, name: string | RegExp) {
  return phone.getByRole('button', { name, exact: true }).click();
}

export function type(phone: Page, label: string, text: string) {
  return phone.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export function openTab(phone: Page, name: string) {
  return phone.getByRole('tab', { name, exact: true }).click();
}

export function choose(phone: Page, name: string) {
  const options = { name, exact: true };
  return phone.getByRole('checkbox', options).or(phone.getByRole('radio', options)).check();
}

/** Keeps the field's day. Tests run at about noon, so a morning time is always in the past. */
export async function setTime(phone: Page, label: string, time: string) {
  await press(phone, new RegExp(`^${label},`));

  const picker = phone.getByLabel(`${label} picker`);
  const [day] = (await picker.inputValue()).split('T');
  await picker.fill(`${day}T${time}`);
  await press(phone, 'Done');
}

export async function signIn(phone: Page, email = newEmail()) {
  await type(phone, 'Email', email);
  await press(phone, 'Email me a code');
  await expect(phone.getByText('Check your email')).toBeVisible();

  await type(phone, 'Code', await server.mailer.codeFor(email));
  await press(phone, 'Sign in');
}

/** Signs in to a copy of the sample family that no other test sees, and opens this member's Home. */
export async function openSampleFamily(phone: Page, member: 'Mia' | 'Leo' | 'Mum' | 'Dad') {
  const owner = await newOwner(server);
  await fillWithSample(owner.family.id, (path, body) => bodyOf(owner.sendToFamily('POST', path, body)));

  await signIn(phone, owner.account.email);
  await press(phone, member);
  await expect(phone.getByRole('tab', { name: 'Home' })).toBeVisible();
}
