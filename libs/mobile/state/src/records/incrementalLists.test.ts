import { groupBy } from '@daykeep/domain/collections';
import fc from 'fast-check';
import { createIncrementalGroups, createIncrementalSort } from './incrementalLists';

const compareNumbers = (left: number, right: number): number => left - right;
const getLastDigit = (value: number): number => value % 10;
const inputSequences = fc.array(fc.uniqueArray(fc.nat(80), { maxLength: 60, size: 'max' }));

test('any sequence of inputs gives the results of a full sort', () => {
  fc.assert(
    fc.property(inputSequences, (inputs) => {
      const sortItems = createIncrementalSort(compareNumbers);

      expect(inputs.map(sortItems)).toEqual(inputs.map((items) => [...items].sort(compareNumbers)));
    }),
    { seed: 1 },
  );
});

test('any sequence of sorted inputs gives the groups of a full grouping', () => {
  fc.assert(
    fc.property(inputSequences, (inputs) => {
      const groupItems = createIncrementalGroups(getLastDigit, compareNumbers);
      inputs.forEach((items) => items.sort(compareNumbers));

      expect(inputs.map(groupItems)).toEqual(inputs.map((items) => groupBy(items, getLastDigit)));
    }),
    { seed: 1 },
  );
});

test('a group that did not change keeps its array', () => {
  const groupItems = createIncrementalGroups(getLastDigit, compareNumbers);
  const group = groupItems([1, 2, 11, 12]).get(1);

  expect(groupItems([1, 11, 12, 22]).get(1)).toBe(group);
});
