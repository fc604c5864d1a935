const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** FNV-1a. It only has to tell apart the texts that share a date and an amount. */
function hashText(text: string): string {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0).toString(36);
}

export interface RowIdentity {
  accountName: string;
  date: string;
  signedCents: number;
  /** The bank's id of the row, or else its description. */
  text: string;
}

/**
 * Returns the function that makes one file's `importKey` values. Identical rows are numbered, so
 * that they all import once, and an overlapping statement gives them the same keys again.
 */
export function createImportKeyFactory(): (identity: RowIdentity) => string {
  const countsByKey = new Map<string, number>();
  return ({ accountName, date, signedCents, text }) => {
    const key = `${date}/${signedCents}/${hashText(text.toLowerCase())}`;
    const accountKey = key + accountName;
    const count = (countsByKey.get(accountKey) ?? 0) + 1;
    countsByKey.set(accountKey, count);
    return `${key}/${count}`;
  };
}

export function parseImportKey(importKey: string): Pick<RowIdentity, 'date' | 'signedCents'> {
  const [date = '', centsText] = importKey.split('/');
  return { date, signedCents: Number(centsText) };
}
