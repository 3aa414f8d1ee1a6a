export const AVATARS = [
  { key: 'fox', label: 'Fox' },
  { key: 'bear', label: 'Bear' },
  { key: 'owl', label: 'Owl' },
  { key: 'rabbit', label: 'Rabbit' },
  { key: 'panda', label: 'Panda' },
  { key: 'frog', label: 'Frog' },
  { key: 'lion', label: 'Lion' },
  { key: 'cat', label: 'Cat' },
  { key: 'dog', label: 'Dog' },
  { key: 'koala', label: 'Koala' },
  { key: 'penguin', label: 'Penguin' },
  { key: 'tiger', label: 'Tiger' },
] as const;

export type AvatarKey = (typeof AVATARS)[number]['key'];

/** A newer version of the app may sync an animal that this one lacks. */
export function knownAvatarKey(key: string): AvatarKey {
  return (AVATARS.find((avatar) => avatar.key === key) ?? AVATARS[0]).key;
}
