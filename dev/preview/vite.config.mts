import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const WORKLET_LIBRARIES =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)\/.*\.js$/;
const WORKLET_IMPORT = /react-native-(reanimated|worklets|gesture-handler)/;

/** Runs the Babel plugin that Metro runs; without it a drag does nothing. */
const workletsPlugin: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  async transform(code, filename) {
    const hasWorklets = filename.includes('node_modules')
      ? WORKLET_LIBRARIES.test(filename)
      : /\.tsx?$/.test(filename) && WORKLET_IMPORT.test(code);
    if (!hasWorklets) {
      return null;
    }
    const result = await transformAsync(code, {
      filename,
      configFile: false,
      retainLines: true,
      parserOpts: { plugins: ['jsx', 'typescript'] },
      plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]],
    });
    return { code: result?.code ?? code, map: null };
  },
};

const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
// React Native libraries ship JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  };
  return {
    root: import.meta.dirname,
    define,
    plugins: [workletsPlugin],
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        plugins: [workletsPlugin],
        resolve: { extensions },
        transform: { define },
      },
    },
    build: {
      outDir: '../../build/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: 4000,
      rolldownOptions: { moduleTypes },
    },
    server: {
      host: '127.0.0.1',
      strictPort: true,
      // The API shares the page's origin, so the server needs no CORS.
      proxy: {
        '^/(ai|auth|dev|me|socket.io|sync)\\b': {
          target: process.env.API_URL,
          ws: true,
        },
      },
    },
  };
});
