import { knownAvatarKey } from './avatars.ts';

test('a known animal stays itself', () => {
  expect(knownAvatarKey('koala')).toBe('koala');
});

test.each(['dragon', '', 'constructor'])('the unknown key "%s" shows the fox', (key) => {
  expect(knownAvatarKey(key)).toBe('fox');
});
