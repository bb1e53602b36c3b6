import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

// Libraries load their own web files. The app has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.mjs',
  '.js',
  '.ts',
  '.tsx',
  '.json',
];

const WORKLET_SOURCE =
  /react-native-(reanimated|worklets|gesture-handler|draggable-flatlist)\/.*\.[jt]sx?$/;

/** Metro runs this Babel plugin on the phone; Vite needs it added. */
const createWorkletsPlugin = (): Plugin => ({
  name: 'worklets',
  transform: {
    filter: { id: WORKLET_SOURCE },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['jsx', 'typescript'],
        },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code;
    },
  },
});

const moduleTypes = { '.js': 'jsx', '.ttf': 'dataurl' } as const;

const apiProxy = {
  target: `http://127.0.0.1:${process.env.API_PORT ?? 8000}`,
  ws: true,
  rewrite: (path: string) => path.replace(/^\/api/, ''),
};

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
  };
  return {
    root: import.meta.dirname,
    define,
    plugins: [createWorkletsPlugin()],
    resolve: { extensions, alias: { 'react-native': 'react-native-web' } },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes,
        transform: { define },
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      outDir: '../build/preview',
      emptyOutDir: true,
      chunkSizeWarningLimit: 10_000,
      rolldownOptions: { moduleTypes },
    },
    server: {
      host: '127.0.0.1',
      port: 5173,
      strictPort: true,
      proxy: { '/api/': apiProxy },
    },
  };
});
