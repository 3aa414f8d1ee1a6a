import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { GridText } from './grid-text.tsx';
import { Text } from './text.tsx';
import { TYPE } from './theme.ts';

beforeAll(() => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } });
});

test('body text is allowed its full size', async () => {
  await render(<Text>Owl Babies</Text>);

  expect(screen.getByText('Owl Babies')).toHaveProp('maxFontSizeMultiplier', 2);
});

test('a title grows by as many points as body text', async () => {
  await render(<Text variant="title">Shelf</Text>);

  const largestSize = TYPE.title.fontSize * screen.getByText('Shelf').props.maxFontSizeMultiplier;
  expect(largestSize).toBeCloseTo(TYPE.title.fontSize + TYPE.body.fontSize);
});

test('text of twice the size gets twice the lines', async () => {
  await render(<Text numberOfLines={2}>Owl Babies</Text>);

  expect(screen.getByText('Owl Babies')).toHaveProp('numberOfLines', 4);
});

test('text that shrinks to fit its line keeps to that line', async () => {
  await render(
    <Text adjustsFontSizeToFit numberOfLines={1}>
      398DEM
    </Text>,
  );

  expect(screen.getByText('398DEM')).toHaveProp('numberOfLines', 1);
});

test('a calendar’s day stops growing while it still fits its disc', async () => {
  await render(<GridText variant="caption">28</GridText>);

  expect(screen.getByText('28')).toHaveStyle({ lineHeight: 27 });
});
