import react from '@vitejs/plugin-react';
import autoprefixer from 'autoprefixer';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';

export default defineConfig({
  // The server adds a <base> element, so one build works under any path.
  base: './',
  plugins: [react()],
  css: { postcss: { plugins: [tailwindcss(), autoprefixer()] } },
  // The content security policy allows no data: URL.
  build: { assetsInlineLimit: 0, emptyOutDir: true, reportCompressedSize: false, chunkSizeWarningLimit: 800 },
});
