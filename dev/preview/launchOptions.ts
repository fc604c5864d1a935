import type { PreviewSettings } from './previewSettings';

/** Passed to app.html as JSON in the `options` query parameter. */
export interface LaunchOptions {
  /** The server that sign-in offers first. */
  apiUrl: string;
  /** Local time at the first page load, such as `2027-01-12T09:41`. Defaults to real time. */
  startTime?: string;
  /** Applied at the first page load only. */
  settings?: Partial<PreviewSettings>;
}

export function readLaunchOptions(): LaunchOptions {
  return {
    apiUrl: import.meta.env.VITE_API_URL ?? 'http://127.0.0.1:3000',
    ...JSON.parse(new URLSearchParams(location.search).get('options') ?? '{}'),
  };
}
