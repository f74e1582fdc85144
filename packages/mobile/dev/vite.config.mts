import { createRequire } from 'node:module';

import { defineConfig } from 'vite';

const port = Number(process.env.PREVIEW_PORT ?? 5173);
const apiUrl = process.env.API_URL ?? 'http://127.0.0.1:8000';

const reactNativeWeb = createRequire(import.meta.url).resolve(
  'react-native-web/dist/index.js'
);
// The .web extensions select the libraries' own web files. The app has none.
const extensions = ['.web', ''].flatMap(platform =>
  ['.tsx', '.ts', '.mjs', '.js', '.json'].map(type => platform + type)
);
const moduleTypes = { '.js': 'jsx' } as const;

const server = {
  port,
  strictPort: true,
  proxy: {
    '/api/': {
      target: apiUrl,
      ws: true,
      rewrite: (path: string) => path.replace(/^\/api/, ''),
    },
  },
};

export default defineConfig(({ mode }) => ({
  // Directories are per port, so that several previews can run at once.
  cacheDir: `../../../node_modules/.vite/${port}`,
  clearScreen: false,
  define: { __DEV__: String(mode !== 'production'), global: 'globalThis' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: reactNativeWeb }],
    extensions,
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: `../build/preview/${port}`,
    emptyOutDir: true,
    chunkSizeWarningLimit: 5_000,
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes, checks: { moduleLevelDirective: false } },
  },
  server,
  preview: server,
}));
