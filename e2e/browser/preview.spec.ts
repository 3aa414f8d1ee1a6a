import { expect } from '@playwright/test';
import { server } from '../support/server.ts';
import { test } from './fixtures.ts';
import { openSampleFamily } from './steps.ts';

test('a wide window shows the app at the width of a phone', async ({ openPhone }) => {
  const desktop = await openPhone({ viewport: { width: 1280, height: 900 }, isMobile: false });

  const button = await desktop.getByRole('button', { name: 'Email me a code' }).boundingBox();

  expect(button.width).toBeLessThan(390);
});

test('a reloaded preview opens on the last member, with the server out of reach', async ({ phone }) => {
  await openSampleFamily(phone, 'Leo');
  await phone.route(`${server.url}/**`, (route) => route.abort());

  await phone.reload();

  await expect(phone.getByText('Tree', { exact: true })).toBeVisible();
});

test('a screen of Me that a link opened leads back to Home', async ({ phone }) => {
  await openSampleFamily(phone, 'Leo');
  await phone.goto('/feedback');

  await phone.getByRole('link', { name: /back$/ }).click();

  await expect(phone.getByRole('heading', { name: 'Leo' })).toBeVisible();
});
