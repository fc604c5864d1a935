import { getProjectProgress } from './projectProgress';

test.each([
  [0, 0, 0],
  [1, 4, 25],
  [2, 3, 67],
  [299, 300, 99],
  [4, 4, 100],
])('%i done of %i is %i%%', (doneCount, totalCount, percentage) => {
  expect(getProjectProgress(doneCount, totalCount).percentage).toBe(percentage);
});
