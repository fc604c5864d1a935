/** Long work that yields wherever it can be paused, so that its caller can keep the UI responsive. */
export type Steps<Result> = Generator<void, Result, void>;

/** Refuses a whole file. `message` is written for users. */
export class ImportError extends Error {}

/** Both texts are written for users. */
export interface SkippedItem {
  title: string;
  reason: string;
}

export interface ParsedItems<Item> {
  items: Item[];
  skippedItems: SkippedItem[];
}

export interface ImportFile {
  name: string;
  bytes: Uint8Array;
}

export interface ImportContext {
  /** The phone's IANA zone, for times that name none. */
  timeZone: string;
  today: string;
}
