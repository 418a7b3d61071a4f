import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, transformWithOxc } from 'vite';

// With `.web.js` first, third-party packages load their own browser builds.
const EXTENSIONS = ['.web.js', '.web.mjs', '.mjs', '.js', '.json'];

const jsxInJsPlugin = {
  name: 'jsx-in-js',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

// These packages are published with worklets or Flow types, which Metro compiles through Babel.
const babelPackagesPlugin = {
  name: 'babel-packages',
  transform: {
    filter: { id: /node_modules\/react-native-(draggable-flatlist|confetti-cannon)\/.*\.js/ },
    async handler(code, id) {
      const [filename] = id.split('?');
      const options = {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: ['@babel/plugin-transform-flow-strip-types', 'react-native-worklets/plugin'],
      };
      const compiled = await transformAsync(code, options);
      return transformWithOxc(compiled.code, filename, { lang: 'jsx' });
    },
  },
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  publicDir: path.join(import.meta.dirname, '../src/assets'),
  plugins: [jsxInJsPlugin, babelPackagesPlugin, react()],
  define: { global: 'globalThis', __DEV__: String(mode === 'development') },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    // The optimizer parses a package's entry before any plugin has removed its Flow types.
    exclude: ['react-native-confetti-cannon'],
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      resolve: { extensions: EXTENSIONS },
      plugins: [babelPackagesPlugin],
    },
  },
  build: {
    outDir: path.join(import.meta.dirname, '../build/preview'),
    emptyOutDir: true,
    minify: mode !== 'development',
    reportCompressedSize: false,
    chunkSizeWarningLimit: 10_000,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
  },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
}));
