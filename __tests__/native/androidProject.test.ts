import {readFileSync} from 'node:fs';
import {XMLParser} from 'fast-xml-parser';
import {APP_SCHEME, webLink} from '@noshnod/contract';
import {barColors} from '../../src/styles/theme';

const read = path => readFileSync(`android/${path}`, 'utf8');
const parser = new XMLParser({ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true});
const readXml = path => parser.parse(read(`app/src/main/${path}`), true);

const {manifest} = readXml('AndroidManifest.xml');
const gradle = read('app/build.gradle');

test('the app asks only for the permissions that it uses', () => {
    const kept = manifest['uses-permission'].filter(({node}) => node !== 'remove');
    expect(kept.map(({name}) => name.replace('android.permission.', '')).sort()).toEqual([
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'ACCESS_NETWORK_STATE',
        'INTERNET',
        'POST_NOTIFICATIONS',
        'VIBRATE',
    ]);
});

test('a release allows only HTTPS and never takes the debug key', () => {
    // React Native's Gradle plugin fills this in, with true for debug builds only.
    expect(manifest.application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
    expect(gradle).toMatch(/preReleaseBuild.*dependsOn requireHttps/);
    expect(gradle).not.toContain('signingConfigs.debug');
});

test("the app's data is neither backed up nor moved to another phone", () => {
    const {exclude} = readXml('res/xml/data_extraction_rules.xml')['data-extraction-rules']['device-transfer'];
    expect(manifest.application).toMatchObject({
        allowBackup: 'false',
        dataExtractionRules: '@xml/data_extraction_rules',
    });
    expect(exclude.map(({domain}) => domain)).toEqual(['root', 'file', 'database', 'sharedpref']);
});

test('both forms of every link open the app', () => {
    const [, scheme, web] = manifest.application.activity['intent-filter'];
    expect(scheme.data).toEqual({scheme: APP_SCHEME});
    expect(web.autoVerify).toBe('true');
    expect(web.data.flatMap(({pathPrefix}) => pathPrefix ?? [])).toEqual([
        webLink('', {kind: 'join', code: ''}),
        webLink('', {kind: 'session', sessionId: ''}),
    ]);
});

test("the application id is also the scheme of sign-in's redirect", () => {
    expect(gradle).toContain('applicationId "app.noshnod"');
    expect(gradle).toContain('appAuthRedirectScheme: "app.noshnod"');
});

test('React Native is loaded only by react-native-navigation', () => {
    const application = read('app/src/main/java/app/noshnod/MainApplication.kt');
    expect(application).toContain('override val reactNativeHost');
    expect(application).not.toContain('loadReactNative');
});

test.each([
    ['light', 'values'],
    ['dark', 'values-night'],
])("the %s launch screen has the theme's colors", (scheme, folder) => {
    const [background, primary] = readXml(`res/${folder}/colors.xml`).resources.color;
    expect(barColors(scheme)).toMatchObject({background: background['#text'], accent: primary['#text']});
});
