import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import path from 'node:path';
import {defineConfig, type Plugin} from 'vite';

const sourceDirectory = path.resolve(import.meta.dirname, '../../src');

// Libraries ship their browser builds as `.web.*` files.
const extensions = ['.tsx', '.ts', '.mjs', '.jsx', '.js']
  .map(extension => `.web${extension}`)
  .concat(['.tsx', '.ts', '.mjs', '.jsx', '.js', '.json']);

/** Without Reanimated's Babel plugin, a production build never animates. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    async transform(code, id) {
      if (
        !id.startsWith(sourceDirectory) ||
        !/reanimated|gesture-handler|'worklet'/.test(code)
      ) {
        return null;
      }
      const result = await transformAsync(code, {
        filename: id,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        presets: [['@babel/preset-typescript', {onlyRemoveTypeImports: true}]],
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code ? {code: result.code, map: result.map} : null;
    },
  };
}

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  plugins: [createWorkletsPlugin(), react()],
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions}}},
  build: {chunkSizeWarningLimit: 4096},
}));
