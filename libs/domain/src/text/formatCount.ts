// On Hermes, `toLocaleString` constructs a native formatter on every call.
const countFormat = new Intl.NumberFormat();

/** Returns text such as "1 task" or "3 tasks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${countFormat.format(count)} ${count === 1 ? singular : plural}`;
}
