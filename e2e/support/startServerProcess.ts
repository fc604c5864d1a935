import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { stripVTControlCharacters } from 'node:util';

const URL_PATTERN = /(http:\/\/127\.0\.0\.1:\d+)\D/;

export interface ServerProcess {
  url: string;
  stop(): Promise<void>;
}

/** Runs Node with `nodeArguments` and resolves when the process prints its loopback URL. */
export function startServerProcess(
  nodeArguments: string[],
  cwd: string,
  env: NodeJS.ProcessEnv = {},
  onOutput?: (text: string) => void,
): Promise<ServerProcess> {
  const child = spawn(process.execPath, nodeArguments, { cwd, env: { ...process.env, ...env } });
  const closed = once(child, 'close');
  process.once('exit', () => child.kill('SIGKILL'));
  let output = '';

  const stop = async (): Promise<void> => {
    child.kill('SIGKILL');
    await closed;
  };

  return new Promise((resolve, reject) => {
    const appendOutput = (chunk: Buffer): void => {
      const text = stripVTControlCharacters(chunk.toString());
      onOutput?.(text);
      output += text;
    };
    // An error on stderr can name the URL of another process that is already running.
    child.stdout.on('data', (chunk: Buffer) => {
      appendOutput(chunk);
      const url = URL_PATTERN.exec(output)?.[1];
      if (url) resolve({ url, stop });
    });
    child.stderr.on('data', appendOutput);
    closed.then(() => reject(new Error(`${nodeArguments.join(' ')} exited:\n${output}`)), reject);
  });
}
