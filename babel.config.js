const preset = 'module:@react-native/babel-preset';

module.exports = {
    presets: [preset],
    // zod needs the first plugin, and the worklets plugin must come last.
    plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
    overrides: [
        {
            // The list of screens imports them all, but each is loaded only when it first opens.
            test: file => /src.screens.index\.ts$/.test(file ?? ''),
            presets: [[preset, {lazyImportExportTransform: () => true}]],
        },
    ],
};
