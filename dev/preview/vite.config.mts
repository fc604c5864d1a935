import react from '@vitejs/plugin-react';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './createWorkletsPlugin.mjs';

const getPath = (relativePath: string): string =>
  fileURLToPath(new URL(relativePath, import.meta.url));

const workletsCacheDirectory = getPath('../../.cache/worklets');

// Libraries ship their browser implementations as `.web.*` files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

const libraryOptions = {
  // React Native libraries publish JSX in `.js` files.
  moduleTypes: { '.js': 'jsx' as const },
  // gifted-charts and chat-ui refer to these native modules on paths that the preview never runs.
  external: [
    'react-native-linear-gradient',
    'expo-linear-gradient',
    'react-native/Libraries/Blob/Blob',
  ],
  treeshake: { moduleSideEffects: 'no-external' as const },
};

export default defineConfig(({ command }) => {
  const define = { global: 'globalThis', __DEV__: String(command === 'serve') };
  return {
    root: getPath('.'),
    cacheDir: getPath('../../.cache/vite'),
    appType: 'mpa',
    clearScreen: false,
    plugins: [createWorkletsPlugin(workletsCacheDirectory), react()],
    define,
    resolve: {
      extensions,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    optimizeDeps: {
      rolldownOptions: {
        ...libraryOptions,
        resolve: { extensions },
        transform: { define },
        plugins: [createWorkletsPlugin(workletsCacheDirectory)],
      },
    },
    server: { host: '127.0.0.1', port: Number(process.env.PREVIEW_PORT ?? 4200), strictPort: true },
    build: {
      outDir: getPath('../../dist/preview'),
      emptyOutDir: true,
      // Readable stack traces matter more than size in a build that only tests load.
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        ...libraryOptions,
        checks: { bundlerTimings: false },
        input: [getPath('index.html'), getPath('app.html')],
      },
    },
  };
});
