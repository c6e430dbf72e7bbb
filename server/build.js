const path = require('node:path');
const {buildSync} = require('esbuild');
const {dependencies} = require('./package.json');

// Only our own code and the contract are bundled. Libraries stay apart, as the LGPL of opening_hours asks.
buildSync({
    entryPoints: [path.join(__dirname, 'src/main.ts')],
    outdir: path.join(__dirname, 'dist'),
    external: Object.keys(dependencies),
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
});
