import { COLOR_NAMES } from '../records/fieldSchemas';
import { normalizeSearchText } from '../text';
import type { Category } from './records';

const DEFAULT_ICON = 'tag';

/** The first pattern that a name matches gives its icon. */
const ICON_PATTERNS: [RegExp, string][] = [
  [/grocer|supermarket/, 'shopping-basket'],
  [/coffee|cafe/, 'coffee'],
  [/food|\beat|dining|restaurant|lunch/, 'utensils'],
  [/\brent|home|hous|mortgage/, 'house'],
  [/transport|\btrain|\bbus\b/, 'tram-front'],
  [/\bcar\b|fuel|taxi|parking/, 'car'],
  [/travel|holiday|vacation/, 'plane'],
  [/\bfun\b|entertain/, 'ticket'],
  [/shop|cloth/, 'shopping-bag'],
  [/health|medic|pharma/, 'heart-pulse'],
  [/\bbill|utilit/, 'zap'],
  [/salary|wage|income/, 'briefcase'],
  [/gift/, 'gift'],
];

/** The icon and colour that a new category starts with. `categoryCount` rotates the colours. */
export function suggestCategoryStyle(
  name: string,
  categoryCount: number,
): Pick<Category, 'icon' | 'color'> {
  const normalizedName = normalizeSearchText(name);
  return {
    icon: ICON_PATTERNS.find(([pattern]) => pattern.test(normalizedName))?.[1] ?? DEFAULT_ICON,
    color: COLOR_NAMES[categoryCount % COLOR_NAMES.length] ?? 'blue',
  };
}
