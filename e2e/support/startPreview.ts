import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { REPOSITORY_ROOT } from '../../dev/serverPackages';
import { startServerProcess, type ServerProcess } from './startServerProcess';

const VITE_PATH = 'node_modules/vite/bin/vite.js';
const VITE_OPTIONS = ['--config', 'dev/preview/vite.config.mts'];

/** Builds the preview with production React and serves it on a free port. */
export async function startPreview(buildOptions: string[] = []): Promise<ServerProcess> {
  if (process.env.E2E_REUSE_BUILD !== '1') {
    const buildArguments = [VITE_PATH, 'build', ...VITE_OPTIONS, ...buildOptions];
    await promisify(execFile)(process.execPath, buildArguments, { cwd: REPOSITORY_ROOT });
  }
  return startServerProcess([VITE_PATH, 'preview', ...VITE_OPTIONS, '--port=0'], REPOSITORY_ROOT);
}
