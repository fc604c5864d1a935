import fc from 'fast-check';
import { SortedList } from './SortedList';

test('stays sorted across chunks through additions and removals', () => {
  const keyLists = fc.uniqueArray(fc.integer().map(String), { minLength: 600, maxLength: 900 });
  fc.assert(
    fc.property(keyLists, fc.nat(900), (keys, removalCount) => {
      const list = new SortedList<string>((key) => key);
      keys.forEach((key) => list.add(key));
      keys.slice(0, removalCount).forEach((key) => list.remove(key));
      expect(list.items).toEqual(keys.slice(removalCount).sort().reverse());
    }),
    { seed: 1, numRuns: 20 },
  );
});
