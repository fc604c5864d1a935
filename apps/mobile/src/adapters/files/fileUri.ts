const SCHEME = 'file://';

export function toFileUri(path: string): string {
  return SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

export function toFilePath(uri: string): string {
  return uri.startsWith(SCHEME) ? decodeURIComponent(uri.slice(SCHEME.length)) : uri;
}

/** Returns the extension with its dot, or an empty string unless it is short and alphanumeric. */
export function getExtension(path: string): string {
  return /\.[a-z0-9]{1,10}$/i.exec(path)?.[0] ?? '';
}
