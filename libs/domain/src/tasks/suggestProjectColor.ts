import { COLOR_NAMES, type ColorName } from '../records/fieldSchemas';

/** Returns the first of the colours that the fewest projects use. */
export function suggestProjectColor(projects: readonly { color: ColorName }[]): ColorName {
  const countUses = (name: ColorName): number =>
    projects.filter(({ color }) => color === name).length;
  return COLOR_NAMES.reduce((best, name) => (countUses(name) < countUses(best) ? name : best));
}
