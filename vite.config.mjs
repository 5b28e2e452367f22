import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// Libraries ship their own browser implementations as .web.js files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.jsx', '.json'];

const WORKLET_SOURCES = [
  /^(?!.*\/node_modules\/).*\/src\/.*\.jsx?$/,
  /\/node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)\/.*\.js$/,
];

/** Compiles worklets, as babel.config.js does for the phone. */
const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: WORKLET_SOURCES, code: /worklet|useAnimated|useDerivedValue|runOnUI|Gesture/ },
    async handler(source, filename) {
      const { code, map } = await transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx'] },
        plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
      });
      return { code, map };
    },
  },
};

/** react-native-toast-message publishes JSX in .js files. */
const toastJsxPlugin = {
  name: 'toast-message-jsx',
  enforce: 'pre',
  transform: {
    filter: { id: /\/react-native-toast-message\/.*\.js$/ },
    handler: code => ({ code, moduleType: 'jsx' }),
  },
};

const listenOptions = {
  host: '127.0.0.1',
  port: Number(process.env.PREVIEW_PORT || 5173),
  strictPort: true,
  proxy: {
    '/api/': {
      target: `http://127.0.0.1:${process.env.PORT || 4000}`,
      rewrite: path => path.replace(/^\/api/, ''),
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: 'dev',
  clearScreen: false,
  plugins: [workletsPlugin, toastJsxPlugin, react()],
  define: {
    __DEV__: mode !== 'production',
    global: 'globalThis',
    'process.env.NODE_ENV': JSON.stringify(mode),
  },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
  optimizeDeps: {
    rolldownOptions: {
      plugins: [workletsPlugin, toastJsxPlugin],
      resolve: { extensions: EXTENSIONS },
    },
  },
  // The phone loads one bundle, so the preview does too.
  build: {
    outDir: `../build/web-${mode}`,
    emptyOutDir: true,
    chunkSizeWarningLimit: 8000,
    rolldownOptions: { checks: { bundlerTimings: false } },
  },
  server: listenOptions,
  preview: listenOptions,
}));
