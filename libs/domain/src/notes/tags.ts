export interface TagCount {
  tag: string;
  noteCount: number;
}

/** Tags that differ only in case are one tag. */
export function getTagKey(tag: string): string {
  return tag.toLowerCase();
}

export function hasTag(tags: readonly string[], tag: string): boolean {
  const tagKey = getTagKey(tag);
  return tags.some((candidate) => getTagKey(candidate) === tagKey);
}

/** Adds the comma-separated tags of `input`, without leading `#` signs or duplicates. */
export function addTags(tags: readonly string[], input: string): string[] {
  const nextTags = [...tags];
  for (const text of input.split(',')) {
    const tag = text.replace(/^[\s#]+/, '').trim();
    if (tag !== '' && !hasTag(nextTags, tag)) nextTags.push(tag);
  }
  return nextTags;
}

export function toggleTag(tags: readonly string[], tag: string): string[] {
  if (!hasTag(tags, tag)) return [...tags, tag];
  return tags.filter((candidate) => getTagKey(candidate) !== getTagKey(tag));
}

export function formatTags(tags: readonly string[]): string {
  return tags.map((tag) => `#${tag}`).join('  ');
}
