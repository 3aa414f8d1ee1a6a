import { uploadResultOf } from './files.ts';

test('our server’s 204 means that the photo arrived', () => {
  expect(uploadResultOf(204, '')).toEqual({ ok: true });
});

test('a Wi-Fi portal’s 200 does not', () => {
  expect(uploadResultOf(200, '<h1>Sign in to Wi-Fi</h1>').ok).toBe(false);
});
