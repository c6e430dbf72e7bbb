// Makes both release bundles the way Gradle and Xcode do, without needing either.
const {spawnSync} = require('node:child_process');
const {mkdirSync, readFileSync, statSync} = require('node:fs');
const {dirname, join, relative} = require('node:path');

const NOT_FOR_PHONES = /^(dev|server|bench|scripts|__tests__)[\\/]/;
const HERMESC = {darwin: 'osx-bin/hermesc', linux: 'linux64-bin/hermesc', win32: 'win64-bin/hermesc.exe'};

const inPackage = (name, ...path) => join(dirname(require.resolve(`${name}/package.json`)), ...path);

function fail(message) {
    console.error(message);
    process.exit(1);
}

function run(program, ...args) {
    const {status, error} = spawnSync(program, args, {stdio: 'inherit'});
    if (status !== 0) {
        fail(error?.message ?? 'No bundle was made. Fix the error above and run this again.');
    }
}

function bundle(platform) {
    const folder = `build/bundle/${platform}`;
    const script = `${folder}/index.js`;
    const bytecode = `${folder}/index.hbc`;
    mkdirSync(folder, {recursive: true});

    run(
        process.execPath,
        inPackage('react-native', 'cli.js'),
        'bundle',
        `--platform=${platform}`,
        '--entry-file=index.js',
        '--dev=false',
        '--minify=false',
        `--bundle-output=${script}`,
        `--sourcemap-output=${script}.map`,
        `--assets-dest=${folder}`,
    );

    const {sources} = JSON.parse(readFileSync(`${script}.map`, 'utf8'));
    const strays = sources.map(source => relative('.', source)).filter(path => NOT_FOR_PHONES.test(path));
    if (strays.length > 0) {
        fail(`The ${platform} bundle holds code that must not ship. Stop importing ${strays.join(', ')}.`);
    }

    run(
        inPackage('hermes-compiler', 'hermesc', HERMESC[process.platform]),
        '-O',
        '-w',
        '-emit-binary',
        '-out',
        bytecode,
        script,
    );
    console.log(`${bytecode}: ${(statSync(bytecode).size / 1e6).toFixed(1)} MB from ${sources.length} modules`);
}

['ios', 'android'].forEach(bundle);
