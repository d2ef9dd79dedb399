import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const WASM = '@sqlite.org/sqlite-wasm/sqlite3.wasm';

export default defineConfig({
  root: import.meta.dirname,
  plugins: [
    rnw(),
    // It must follow rnw(), which defines `global` as `window`. SQLite's worker has no window.
    { name: 'global-in-workers', config: () => ({ define: { global: 'globalThis' } }) },
  ],
  resolve: { alias: [{ find: new RegExp(`^${WASM}$`), replacement: `${WASM}?url` }] },
  worker: { format: 'es' },
  build: { outDir: '../dist/web', emptyOutDir: true, chunkSizeWarningLimit: 4000 },
  // Stored projects belong to the origin, so the port must never change.
  preview: { port: 5173, strictPort: true },
});
