import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PLATFORMS = ['android', 'ios'] as const;
export type PhonePlatform = (typeof PLATFORMS)[number];

export const REPOSITORY_ROOT = path.resolve(__dirname, '..');
export const APP_DIRECTORY = path.join(REPOSITORY_ROOT, 'apps/mobile');

/** Runs the CLI in the app's directory and returns its output. Throws on a non-zero exit code. */
export function runReactNativeCli(command: string, options: Record<string, string> = {}): string {
  const cliPath = path.join(REPOSITORY_ROOT, 'node_modules/react-native/cli.js');
  const flags = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  return execFileSync(process.execPath, [cliPath, command, ...flags], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
