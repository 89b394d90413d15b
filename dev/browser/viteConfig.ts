import path from 'node:path';
import react from '@vitejs/plugin-react';
import type { InlineConfig } from 'vite';

const PAGES = ['index.html', 'phone.html'].map((page) =>
  path.join(__dirname, page),
);

// React Native libraries ship their browser versions as .web files, and JSX in .js files.
const ENDINGS = ['.tsx', '.ts', '.mjs', '.js'];
const extensions = [
  ...ENDINGS.map((ending) => `.web${ending}`),
  ...ENDINGS,
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;

export const viteConfig: InlineConfig = {
  configFile: false,
  root: __dirname,
  appType: 'mpa',
  logLevel: 'warn',
  clearScreen: false,
  plugins: [react()],
  define: {
    global: 'globalThis',
    // Also when built for the tests, which fail on React's warnings.
    __DEV__: 'true',
    'process.env.NODE_ENV': '"development"',
  },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    entries: PAGES,
    rolldownOptions: { resolve: { extensions }, moduleTypes },
  },
  build: {
    minify: false,
    emptyOutDir: true,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { input: PAGES, moduleTypes },
  },
};
