import { existsSync } from 'node:fs';
import path from 'node:path';

export const REPOSITORY_ROOT = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'apps/server');

export const MISSING_SERVER_PACKAGES_MESSAGE =
  "The server's packages are not installed. Run: npm ci --prefix apps/server";

export function areServerPackagesInstalled(): boolean {
  return existsSync(path.join(SERVER_DIRECTORY, 'node_modules/express'));
}
