/** Loads one of the app's wrappers afresh, as it would load on that platform. */
export function loadOn(platform, wrapper) {
    jest.resetModules();
    require('react-native').Platform.OS = platform;
    return require(`../../../src/utils/${wrapper}`);
}
