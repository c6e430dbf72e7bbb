const {transformSync} = require('esbuild');
const {compilerOptions} = require('../../server/tsconfig.json');

module.exports = {
    process: (source, sourcefile) =>
        transformSync(source, {
            sourcefile,
            loader: sourcefile.endsWith('.ts') ? 'ts' : 'js',
            format: 'cjs',
            target: 'node20',
            supported: {'dynamic-import': false},
            sourcemap: 'both',
            tsconfigRaw: {compilerOptions},
        }),
};
