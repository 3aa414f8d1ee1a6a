import { render, screen } from '@testing-library/react-native';
import { CardBackground } from './card-background.tsx';

async function drawn(background) {
  await render(<CardBackground background={background} width={320} height={400} />);
  return JSON.stringify(screen.toJSON());
}

test('the chosen background is the one drawn', async () => {
  expect(await drawn('bedtime')).not.toBe(await drawn('orchard'));
});

test('an unknown background shows the orchard', async () => {
  expect(await drawn('seaside')).toBe(await drawn('orchard'));
});
