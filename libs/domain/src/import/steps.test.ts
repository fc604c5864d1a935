import { forEachInSteps } from './steps';

test('every item is visited once, in order, with a pause after each hundred', () => {
  const items = Array.from({ length: 250 }, (_, index) => index);
  const visitedItems: number[] = [];

  const pauses = [...forEachInSteps(items, (item) => visitedItems.push(item))];

  expect(visitedItems).toEqual(items);
  expect(pauses).toHaveLength(3);
});
