import { z } from 'zod';
import { ImportError, type ParsedItems, type Steps } from './importTypes';

/**
 * Converts each source. A source for which `convertSource` throws an `ImportError` or a `ZodError`
 * is skipped, with that error's message as the reason.
 */
export function* collectItems<Source, Item>(
  sources: readonly Source[],
  getTitle: (source: Source) => string,
  convertSource: (source: Source) => Item,
): Steps<ParsedItems<Item>> {
  const result: ParsedItems<Item> = { items: [], skippedItems: [] };
  for (const source of sources) {
    try {
      result.items.push(convertSource(source));
    } catch (error) {
      result.skippedItems.push({ title: getTitle(source), reason: describeError(error) });
    }
    yield;
  }
  return result;
}

function describeError(error: unknown): string {
  if (error instanceof ImportError) return error.message;
  if (!(error instanceof z.ZodError)) throw error;
  const [issue] = error.issues;
  const fieldLabel = String(issue?.path[0] ?? 'content')
    .replace(/(At|Cents)$/, '')
    .replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`);
  return `Its ${fieldLabel} ${issue?.code === 'too_big' ? 'is over the limit' : 'isn’t valid'}.`;
}
