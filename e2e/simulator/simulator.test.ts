import { startSimulator } from './simulator.ts';

const simulator = await startSimulator();
afterAll(() => simulator.close());

test.each([1, 2, 3, 4, 5])('three phones end up with every write that should stand, by seed %i', async (seed) => {
  const { problems } = await simulator.run(seed);

  expect(problems).toEqual([]);
});

test('a seed tells the same story every time', async () => {
  expect(await simulator.run(6)).toEqual(await simulator.run(6));
});
