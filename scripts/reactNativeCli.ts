import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type PhonePlatform = (typeof PLATFORMS)[number];

export const REPOSITORY_ROOT = path.resolve(__dirname, '..');
export const APP_DIRECTORY = path.join(REPOSITORY_ROOT, 'apps/mobile');

/** Runs the CLI in the app's directory and returns its output. Throws on a non-zero exit code. */
export function runReactNativeCli(command: string, options: Record<string, string> = {}): string {
  const cliPath = path.join(REPOSITORY_ROOT, 'node_modules/react-native/cli.js');
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  const { status, stdout } = spawnSync(process.execPath, [cliPath, command, ...flags], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  // The CLI writes some of its errors to standard output.
  if (status !== 0) throw new Error(`react-native ${command} exited with ${status}:\n${stdout}`);
  return stdout;
}
