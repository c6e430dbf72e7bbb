import {spawnSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import plist from 'plist';
import {APP_SCHEME} from '@noshnod/contract';
import {version} from '../../package.json';

const read = path => readFileSync(`ios/${path}`, 'utf8');
const info = plist.parse(read('Noshnod/Info.plist'));
const project = read('Noshnod.xcodeproj/project.pbxproj');
const buildSetting = name => [...project.matchAll(new RegExp(`\\b${name} = (.*);`, 'g'))].map(([, value]) => value);

test("both configurations have the app's id and version", () => {
    expect(buildSetting('PRODUCT_BUNDLE_IDENTIFIER')).toEqual(['app.noshnod', 'app.noshnod']);
    expect(buildSetting('MARKETING_VERSION')).toEqual([version, version]);
});

test('the app uses a scene, without which a build with the iOS 27 SDK cannot launch', () => {
    const [scene] = info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    expect(scene.UISceneDelegateClassName).toBe('$(PRODUCT_MODULE_NAME).SceneDelegate');
    expect(project).toContain('SceneDelegate.swift in Sources */,');
});

test('App Transport Security has no exception', () => {
    expect(info.NSAppTransportSecurity).toEqual({NSAllowsArbitraryLoads: false});
});

test.each([
    ['https://noshnod.example', 0],
    ['http://noshnod.example', 1],
    ['https://noshnod.example/api', 1],
    ['', 1],
])('a release for the server "%s" ends its check with status %i', (SERVER_URL, status) => {
    const env = {CONFIGURATION: 'Release', SERVER_URL, SERVER_HOST: SERVER_URL.split('/').at(-1)};
    expect(project).toContain('secure-transport.sh');
    expect(spawnSync('ios/secure-transport.sh', {env}).status).toBe(status);
});

test("links and sign-in's redirect open the app", () => {
    expect(info.CFBundleURLTypes.flatMap(type => type.CFBundleURLSchemes)).toEqual([APP_SCHEME, 'app.noshnod']);
    expect(plist.parse(read(buildSetting('CODE_SIGN_ENTITLEMENTS')[0]))).toEqual({
        'com.apple.developer.associated-domains': ['applinks:$(SERVER_HOST)'],
    });
});

test('the app can ask only for location while in use, and for notifications', () => {
    expect(read('Podfile')).toContain("setup_permissions(['LocationWhenInUse', 'Notifications'])");
    expect(Object.keys(info).filter(key => /Location|BackgroundModes/.test(key))).toEqual([
        'NSLocationWhenInUseUsageDescription',
    ]);
    expect(info.NSLocationWhenInUseUsageDescription).toContain('restaurants near you');
});

test('the privacy manifest ships, and declares no tracking', () => {
    const privacy = plist.parse(read('Noshnod/PrivacyInfo.xcprivacy'));
    expect(project).toContain('PrivacyInfo.xcprivacy in Resources */,');
    expect(privacy.NSPrivacyTracking).toBe(false);
    expect(privacy.NSPrivacyCollectedDataTypes.filter(type => type.NSPrivacyCollectedDataTypeTracking)).toEqual([]);
});

test('the icon is 1024 pixels square, with no alpha channel', () => {
    const png = readFileSync('ios/Noshnod/Images.xcassets/AppIcon.appiconset/icon.png');
    const RGB = 2;
    expect({width: png.readUInt32BE(16), height: png.readUInt32BE(20), colorType: png[25]}).toEqual({
        width: 1024,
        height: 1024,
        colorType: RGB,
    });
});
