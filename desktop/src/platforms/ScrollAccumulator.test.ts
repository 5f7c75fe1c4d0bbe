import { ScrollAccumulator } from './ScrollAccumulator';

test('carries a fraction of a step into the next call', () => {
  const accumulator = new ScrollAccumulator(10);

  expect([4, 4, 4, 18].map((distance) => accumulator.addDistance(distance))).toEqual([0, 0, 1, 2]);
});

test('counts negative distances like positive ones', () => {
  const accumulator = new ScrollAccumulator(10);

  expect([-6, -6].map((distance) => accumulator.addDistance(distance))).toEqual([0, -1]);
});
