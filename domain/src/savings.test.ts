import { percentSaved } from './savings.ts';

const monthly = { period: 'monthly', price: 3 } as const;

test('a saving is rounded down', () => {
  expect(percentSaved({ period: 'yearly', price: 25 }, [monthly])).toBe(30);
});

test('a dearer period saves nothing', () => {
  expect(percentSaved({ period: 'quarterly', price: 10 }, [monthly])).toBe(0);
});

test('without a monthly price no saving is claimed', () => {
  expect(percentSaved({ period: 'yearly', price: 25 }, [])).toBe(0);
});
