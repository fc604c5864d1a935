import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { waitUntil } from './waitUntil';

export interface ServerProcess {
  child: ChildProcess;
  getOutput(): string;
  /** Resolves to the first capture group of `pattern` once the process has printed it. */
  waitForOutput(pattern: RegExp): Promise<string>;
  exitCode: Promise<number | null>;
}

const serverProcesses: ServerProcess[] = [];

afterEach(async () => {
  for (const { child, exitCode } of serverProcesses.splice(0)) {
    child.kill('SIGKILL');
    await exitCode;
  }
});

/** Runs an entry point in a process of its own until the current test ends. `USER` is unset. */
export function spawnEntryPoint(entryPath: string, environment: NodeJS.ProcessEnv): ServerProcess {
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, USER: undefined, API_PORT: '0', ...environment },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk: Buffer) => (output += chunk.toString()));
  }
  const serverProcess: ServerProcess = {
    child,
    getOutput: () => output,
    exitCode: once(child, 'close').then(() => child.exitCode),
    async waitForOutput(pattern) {
      await waitUntil(() => pattern.test(output) || child.exitCode !== null);
      const match = pattern.exec(output);
      if (!match) throw new Error(`${entryPath} exited without printing ${pattern}:\n${output}`);
      return match[1] ?? match[0];
    },
  };
  serverProcesses.push(serverProcess);
  return serverProcess;
}
