import { forEachInChunks } from './forEachInSlices';

test.each([0, 1, 500, 1001])('forEachInChunks visits each of %i items in order', async (length) => {
  const items = Array.from({ length }, (_, index) => index);
  const visitedItems = [];

  await forEachInChunks(items, (item) => visitedItems.push(item));

  expect(visitedItems).toEqual(items);
});
