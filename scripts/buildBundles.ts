// Builds dist/<platform>.bundle as a release build does: Metro, then hermesc.
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import {
  PLATFORMS,
  REPOSITORY_ROOT,
  runReactNativeCli,
  type PhonePlatform,
} from './reactNativeCli';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dist');
const INTERMEDIATE_DIRECTORY = path.join(REPOSITORY_ROOT, '.cache/bundles');

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function assertNoDevModules(sourceMapPath: string): void {
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as { sources: string[] };
  const devModules = sources
    .map((source) => path.relative(REPOSITORY_ROOT, source))
    .filter((source) => {
      const segments = source.split(path.sep);
      return segments.includes('dev') && !segments.includes('node_modules');
    });
  if (devModules.length > 0) {
    throw new Error(`The release bundle contains modules from dev/: ${devModules.join(', ')}`);
  }
}

function compileBytecode(scriptPath: string, outputPath: string): void {
  const relativePath = HERMESC_PATHS[process.platform];
  if (!relativePath) throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  const hermesc = path.join(REPOSITORY_ROOT, 'node_modules/hermes-compiler/hermesc', relativePath);
  execFileSync(hermesc, ['-emit-binary', '-O', '-w', '-out', outputPath, scriptPath], {
    stdio: 'inherit',
  });
}

function buildBundle(platform: PhonePlatform): void {
  const scriptPath = path.join(INTERMEDIATE_DIRECTORY, `${platform}.js`);
  const sourceMapPath = `${scriptPath}.map`;
  const outputPath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  rmSync(outputPath, { force: true });

  runReactNativeCli('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': scriptPath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': path.join(INTERMEDIATE_DIRECTORY, platform),
  });
  assertNoDevModules(sourceMapPath);
  compileBytecode(scriptPath, outputPath);

  const sizeMegabytes = (statSync(outputPath).size / 1e6).toFixed(1);
  console.log(`${path.relative(REPOSITORY_ROOT, outputPath)}: ${sizeMegabytes} MB`);
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
mkdirSync(INTERMEDIATE_DIRECTORY, { recursive: true });
PLATFORMS.forEach(buildBundle);
