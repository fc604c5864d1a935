import { transformAsync } from '@babel/core';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import workletsPackage from 'react-native-worklets/package.json' with { type: 'json' };
import type { Plugin } from 'vite';

const WORKLET_PATTERN = /['"]worklet['"]|react-native-(reanimated|worklets|gesture-handler)/;
const PLUGIN_OPTIONS = { omitNativeOnlyData: true, disableSourceMaps: true };

async function transformWorklets(code: string, filename: string): Promise<string> {
  const result = await transformAsync(code, {
    filename,
    babelrc: false,
    configFile: false,
    retainLines: true,
    parserOpts: {
      plugins: [
        ...(/\.tsx?$/.test(filename) ? ['typescript' as const] : []),
        ...(filename.endsWith('.ts') ? [] : ['jsx' as const]),
      ],
    },
    plugins: [['react-native-worklets/plugin', PLUGIN_OPTIONS]],
  });
  return result?.code ?? code;
}

/**
 * Runs the Babel plugin that captures each worklet's closure; without it animations do not run.
 * It takes most of an uncached build's time, so its output is kept in `cacheDirectory`.
 */
export function createWorkletsPlugin(cacheDirectory: string): Plugin {
  mkdirSync(cacheDirectory, { recursive: true });
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: { include: /\.[jt]sx?$/, exclude: /\/\.cache\// }, code: WORKLET_PATTERN },
      async handler(code, id) {
        const inputs = JSON.stringify([workletsPackage.version, PLUGIN_OPTIONS, id, code]);
        const cachePath = join(cacheDirectory, createHash('sha256').update(inputs).digest('hex'));
        if (!existsSync(cachePath)) {
          // The rename keeps a concurrent build from reading a partial file.
          const temporaryPath = join(cacheDirectory, randomUUID());
          writeFileSync(temporaryPath, await transformWorklets(code, id));
          renameSync(temporaryPath, cachePath);
        }
        return { code: readFileSync(cachePath, 'utf8'), map: null };
      },
    },
  };
}
