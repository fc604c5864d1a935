// Checks what can be checked without an SDK: autolinking and codegen, for both platforms.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  APP_DIRECTORY,
  PLATFORMS,
  REPOSITORY_ROOT,
  runReactNativeCli,
  type PhonePlatform,
} from './reactNativeCli';

type PlatformSettings = Partial<Record<PhonePlatform, object | null>>;

interface CliConfig {
  project: PlatformSettings;
  dependencies: Record<string, { platforms: PlatformSettings } | undefined>;
}

const APP_SPEC_FILE_NAMES: Record<PhonePlatform, string> = {
  android: 'NativeSecretClipboardSpec.java',
  ios: 'DaykeepSpec.h',
};

function hasNativeCode(packageName: string): boolean {
  const directory = path.join(REPOSITORY_ROOT, 'node_modules', packageName);
  if (packageName === 'react-native' || !existsSync(directory)) return false;
  return readdirSync(directory).some((name) => name === 'android' || name.endsWith('.podspec'));
}

/** Covers every workspace, because autolinking reads only the app's own package.json. */
function listNativeDependencies(): string[] {
  const workspaces = JSON.parse(
    execFileSync('npm', ['query', '.workspace'], { cwd: REPOSITORY_ROOT, encoding: 'utf8' }),
  ) as { dependencies?: Record<string, string> }[];
  const packageNames = workspaces.flatMap(({ dependencies = {} }) => Object.keys(dependencies));
  return [...new Set(packageNames)].filter(hasNativeCode);
}

function checkAutolinking(platform: PhonePlatform, config: CliConfig, packages: string[]): void {
  if (!config.project[platform]) throw new Error(`The CLI found no ${platform} project`);
  const unlinkedNames = packages.filter((name) => !config.dependencies[name]?.platforms[platform]);
  if (unlinkedNames.length > 0) {
    throw new Error(`Not autolinked on ${platform}: ${unlinkedNames.join(', ')}`);
  }
  console.log(`${platform}: ${packages.length} native dependencies are autolinked`);
}

function checkCodegen(platform: PhonePlatform): void {
  const outputPath = mkdtempSync(path.join(tmpdir(), 'daykeep-codegen-'));
  try {
    runReactNativeCli('codegen', { platform, outputPath, path: APP_DIRECTORY });
    const filePaths = readdirSync(outputPath, { recursive: true, encoding: 'utf8' });
    if (!filePaths.some((filePath) => path.basename(filePath) === APP_SPEC_FILE_NAMES[platform])) {
      throw new Error(`Codegen did not write ${APP_SPEC_FILE_NAMES[platform]}`);
    }
    console.log(`${platform}: codegen passed`);
  } finally {
    rmSync(outputPath, { recursive: true, force: true });
  }
}

const cliConfig = JSON.parse(runReactNativeCli('config')) as CliConfig;
const nativeDependencies = listNativeDependencies();
for (const platform of PLATFORMS) {
  checkAutolinking(platform, cliConfig, nativeDependencies);
  checkCodegen(platform);
}
