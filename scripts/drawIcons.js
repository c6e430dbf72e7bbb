// Draws every bitmap that the native projects and bars need, from the logo and Font Awesome's font.
const {Buffer} = require('node:buffer');
const {mkdirSync, readFileSync} = require('node:fs');
const {dirname} = require('node:path');
const glyphs = require('@react-native-vector-icons/fontawesome5/glyphmaps/FontAwesome5_solid.json');
const sharp = require('sharp');

const ANDROID = 'android/app/src/main/res';
const ANDROID_SCALES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const IOS = 'ios/Noshnod/Images.xcassets';
const ASSET_SCALES = {'': 1, '@2x': 2, '@3x': 3};
const BAR_ICONS = ['cog', 'ellipsis-h', 'history', 'home', 'user-friends', 'user-plus', 'users'];
const POINTS = {bar: 24, notification: 24, launcher: 48, launchLogo: 96, adaptiveLayer: 108};

const logo = readFileSync('assets/svg/logo.svg', 'utf8');
const render = (svg, pixels) => sharp(Buffer.from(svg)).resize(pixels);

/** The bowl without its ground, in the middle of a square that is `side` of the logo's 512 units wide. */
function bowl(side) {
    const corner = (512 - side) / 2;
    return logo.replace(/<rect .*/, '').replace('0 0 512 512', `${corner} ${corner} ${side} ${side}`);
}

function glyph(name, pixels) {
    const fontfile = require.resolve('@react-native-vector-icons/fontawesome5/fonts/FontAwesome5_Solid.ttf');
    const text = {
        text: String.fromCodePoint(glyphs[name]),
        font: 'Font Awesome 5 Free Heavy 400',
        fontfile,
        rgba: true,
    };
    return sharp({text}).resize(pixels, pixels, {fit: 'contain', background: 'transparent'});
}

async function save(path, image) {
    mkdirSync(dirname(path), {recursive: true});
    await image.png({compressionLevel: 9}).toFile(path);
}

async function drawIcons() {
    for (const [density, scale] of Object.entries(ANDROID_SCALES)) {
        const [mipmap, drawable] = ['mipmap', 'drawable'].map(kind => `${ANDROID}/${kind}-${density}`);
        await save(`${mipmap}/ic_launcher.png`, render(logo, POINTS.launcher * scale));
        // Launchers crop this layer to its middle two thirds.
        await save(`${mipmap}/ic_launcher_foreground.png`, render(bowl(768), POINTS.adaptiveLayer * scale));
        await save(`${drawable}/ic_notification.png`, render(bowl(350), POINTS.notification * scale));
        await save(`${drawable}/launch_logo.png`, render(logo, POINTS.launchLogo * scale));
    }

    // iOS rounds the corners itself, and the App Store refuses an icon with transparency.
    await save(`${IOS}/AppIcon.appiconset/icon.png`, render(logo.replace(/ rx="\d+"/, ''), 1024).removeAlpha());
    for (const scale of [2, 3]) {
        await save(`${IOS}/LaunchLogo.imageset/logo@${scale}x.png`, render(logo, POINTS.launchLogo * scale));
    }

    for (const name of BAR_ICONS) {
        for (const [suffix, scale] of Object.entries(ASSET_SCALES)) {
            await save(`assets/icons/${name}${suffix}.png`, glyph(name, POINTS.bar * scale));
        }
    }
}

void drawIcons();
