// The browser preview: dev/main.jsx renders the app through react-native-web.
import path from 'node:path';
import { defineConfig } from 'vite';
import { createWorkletsPlugin } from './dev/workletsPlugin.mjs';

// The libraries' own browser implementations are `.web.js` files.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.jsx', '.json'];
const DEFINITIONS = { __DEV__: 'true', global: 'globalThis' };
// Some React Native libraries publish JSX in `.js` files.
const MODULE_TYPES = { '.js': 'jsx' };

export default defineConfig({
  root: path.join(import.meta.dirname, 'dev'),
  cacheDir: path.join(import.meta.dirname, 'node_modules', '.vite'),
  plugins: [createWorkletsPlugin()],
  define: DEFINITIONS,
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      plugins: [createWorkletsPlugin()],
      resolve: { extensions: EXTENSIONS },
      transform: { define: DEFINITIONS, jsx: { runtime: 'automatic' } },
    },
  },
  build: {
    chunkSizeWarningLimit: Infinity,
    minify: false,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes: MODULE_TYPES },
  },
  server: { host: '127.0.0.1', port: 5173, strictPort: true },
});
