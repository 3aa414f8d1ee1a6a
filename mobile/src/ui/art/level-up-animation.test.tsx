import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import treeByNight from '../../../assets/lottie/tree-dark.json';
import { LevelArt } from './level-art.tsx';
import { LevelUpAnimation } from './level-up-animation.tsx';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

async function show(art, { reducedMotion = false } = {}) {
  jest.mocked(useReducedMotion).mockReturnValue(reducedMotion);
  await render(art);
}

function player() {
  return screen.root.queryAll((element) => element.type === 'LottieView')[0];
}

test('a level-up plays by itself, once', async () => {
  await show(<LevelUpAnimation level="Tree" size={170} />);

  expect(player().props).toMatchObject({ autoPlay: true, loop: false });
});

test('a forced dark scheme wins over a phone in light mode', async () => {
  await show(<LevelUpAnimation level="Tree" size={170} scheme="dark" />);

  expect(player().props.source).toBe(treeByNight);
});

test('with reduced motion a level-up is the still picture', async () => {
  await show(<LevelArt level="Tree" size={170} />);
  const still = JSON.stringify(screen.toJSON());

  await show(<LevelUpAnimation level="Tree" size={170} />, { reducedMotion: true });

  expect(JSON.stringify(screen.toJSON())).toBe(still);
});

test('a screen reader passes the picture by', async () => {
  await show(<LevelUpAnimation level="Tree" size={170} />);

  expect(isHiddenFromAccessibility(player())).toBe(true);
});
