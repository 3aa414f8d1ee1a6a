import { releaseServerUrl } from './config.ts';

test('a release takes an https address, without its last slash', () => {
  expect(releaseServerUrl(' https://journal.example.org/api/ ')).toBe('https://journal.example.org/api');
});

test.each([undefined, '', 'journal.example.org', 'http://journal.example.org', 'https://'])(
  'a release refuses the address %j and names the setting',
  (setting) => {
    expect(() => releaseServerUrl(setting)).toThrow('EXPO_PUBLIC_SERVER_URL');
  },
);
