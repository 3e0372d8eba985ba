import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import babel from '@babel/core';

// `npm ci` empties this directory, so entries never outlive the Babel plugins that wrote them.
const CACHE_DIRECTORY = path.join(import.meta.dirname, '..', 'node_modules', '.cache', 'worklets');

const WORKLET_LIBRARIES =
  /react-native-(reanimated|worklets|gesture-handler|keyboard-controller)|@gorhom\/bottom-sheet/;

function mayContainWorklets(code, file) {
  if (!/\.jsx?$/.test(file)) {
    return false;
  }
  return file.includes('/node_modules/')
    ? WORKLET_LIBRARIES.test(file)
    : WORKLET_LIBRARIES.test(code) || code.includes("'worklet'");
}

function transformWorklets(code, file) {
  const cacheKey = createHash('sha256').update(file).update(code).digest('hex');
  const cacheFile = path.join(CACHE_DIRECTORY, cacheKey);
  if (!existsSync(cacheFile)) {
    const result = babel.transformSync(code, {
      babelrc: false,
      configFile: false,
      filename: file,
      plugins: [
        ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
        'react-native-worklets/plugin',
      ],
    });
    // The rename is atomic, so a concurrent build never reads a partial entry.
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    writeFileSync(`${cacheFile}.${process.pid}`, result.code);
    renameSync(`${cacheFile}.${process.pid}`, cacheFile);
  }
  return readFileSync(cacheFile, 'utf8');
}

/** Returns a Vite plugin that applies the Babel plugin that Reanimated needs. */
export function createWorkletsPlugin() {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: (code, file) =>
      mayContainWorklets(code, file) ? { code: transformWorklets(code, file), map: null } : null,
  };
}
