const MAX_CACHED_RANGE_COUNT = 12;

/** An inclusive range of local dates in `timeZone`. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
  timeZone: string;
  key: string;
}

export function createDateRange(firstDate: string, lastDate: string, timeZone: string): DateRange {
  return { firstDate, lastDate, timeZone, key: `${firstDate} ${lastDate} ${timeZone}` };
}

/** Like `memoizeByIdentity`, with one result for each of the most recently computed ranges. */
export function memoizeByRange<
  Input extends object,
  Result extends object,
  Range extends { key: string } = DateRange,
>(compute: (input: Input, range: Range) => Result): (input: Input, range: Range) => Result {
  const cachesByInput = new WeakMap<Input, Map<string, Result>>();
  return (input, range) => {
    const cache = cachesByInput.get(input) ?? new Map<string, Result>();
    let result = cache.get(range.key);
    if (!result) {
      result = compute(input, range);
      if (cache.size === MAX_CACHED_RANGE_COUNT) cache.delete(cache.keys().next().value ?? '');
      cachesByInput.set(input, cache.set(range.key, result));
    }
    return result;
  };
}
