import {transformAsync} from '@babel/core';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';

// Libraries ship their browser implementations as `.web.js` files.
const extensions = ['.web.js', '.js', '.jsx', '.mjs', '.json'];
// Some React Native libraries publish JSX in `.js` files.
const moduleTypes = {'.js': 'jsx'};

/** Compiles the app's Reanimated callbacks to worklets; without this, animations silently do nothing. */
function compileWorklets() {
  return {
    name: 'compile-worklets',
    enforce: 'pre',
    transform: {
      filter: {id: {include: /\.jsx?$/, exclude: /node_modules/}, code: 'react-native-reanimated'},
      async handler(source, filename) {
        const {code, map} = await transformAsync(source, {
          filename,
          configFile: false,
          sourceMaps: true,
          parserOpts: {plugins: ['jsx']},
          plugins: ['react-native-worklets/plugin'],
        });
        return {code, map};
      },
    },
  };
}

export default defineConfig(({mode}) => ({
  base: '/app/',
  publicDir: `${import.meta.dirname}/web/public`,
  define: {__DEV__: mode === 'development', global: 'globalThis'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {rolldownOptions: {resolve: {extensions}, moduleTypes}},
  server: {port: 5173, strictPort: true},
  build: {
    outDir: `${import.meta.dirname}/dist/web`,
    emptyOutDir: true,
    chunkSizeWarningLimit: 2000,
    rolldownOptions: {moduleTypes},
  },
  plugins: [
    compileWorklets(),
    react(),
    // The service worker lets the desktop app reload while offline.
    VitePWA({
      injectRegister: 'script-defer',
      workbox: {
        globPatterns: ['**/*.{js,css,html,svg,ttf}'],
        maximumFileSizeToCacheInBytes: 4 * 1024 * 1024,
        clientsClaim: true,
        navigateFallbackDenylist: [/sign-in-complete/],
      },
      manifest: {
        name: 'Shoplark',
        short_name: 'Shoplark',
        theme_color: '#0066DD',
        background_color: '#F7F8FE',
        icons: [{src: 'icon.svg', sizes: 'any', type: 'image/svg+xml'}],
      },
    }),
  ],
}));
