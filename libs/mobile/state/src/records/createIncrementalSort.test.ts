import fc from 'fast-check';
import { createIncrementalSort } from './createIncrementalSort';

const compareNumbers = (left: number, right: number): number => left - right;

test('any sequence of inputs gives the results of a full sort', () => {
  const inputSequences = fc.array(fc.uniqueArray(fc.nat(80), { maxLength: 60, size: 'max' }));
  fc.assert(
    fc.property(inputSequences, (inputs) => {
      const sortItems = createIncrementalSort(compareNumbers);

      expect(inputs.map(sortItems)).toEqual(inputs.map((items) => [...items].sort(compareNumbers)));
    }),
    { seed: 1 },
  );
});
