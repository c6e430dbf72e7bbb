import babel from '@rolldown/plugin-babel';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import svgr from 'vite-plugin-svgr';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.jsx', '.js', '.mjs'];
const root = import.meta.dirname;

const worklets = {
    preset: () => ({plugins: ['react-native-worklets/plugin']}),
    rolldown: {filter: {code: /worklet|react-native-(reanimated|gesture-handler)/}},
};

export default defineConfig({
    root,
    envDir: false,
    logLevel: 'warn',
    clearScreen: false,
    plugins: [babel({presets: [worklets]}), react(), svgr({include: '**/*.svg', svgrOptions: {native: true}})],
    define: {global: 'globalThis'},
    resolve: {
        alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
        extensions: [...SOURCE_EXTENSIONS.map(extension => `.web${extension}`), ...SOURCE_EXTENSIONS, '.json'],
    },
    build: {
        target: 'esnext',
        minify: false,
        emptyOutDir: false,
        reportCompressedSize: false,
        chunkSizeWarningLimit: Infinity,
        rolldownOptions: {
            input: [`${root}/index.html`, `${root}/phone.html`],
            // Several React Native libraries ship JSX in .js files.
            moduleTypes: {'.js': 'jsx'},
            // Without hashes in their names, a rebuild's files replace the last one's.
            output: {entryFileNames: 'assets/[name].js', chunkFileNames: 'assets/[name].js'},
            checks: {pluginTimings: false},
        },
    },
});
