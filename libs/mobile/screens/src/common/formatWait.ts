import { formatCount } from '@daykeep/domain/text';

/** Returns text such as "30 seconds" or "4 minutes", rounded up. */
export function formatWait(seconds: number): string {
  if (seconds <= 120) return formatCount(seconds, 'second');
  if (seconds <= 7200) return formatCount(Math.ceil(seconds / 60), 'minute');
  return formatCount(Math.ceil(seconds / 3600), 'hour');
}
