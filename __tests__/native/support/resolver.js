const {join, sep} = require('node:path');
const {resolver} = require('@react-native/jest-preset');
const resolveAsReactNative = require(resolver);

// The `.native` versions of these files need a phone's UI thread. Their plain twins run on one thread.
const REANIMATED_FILES = [
    'initializers',
    'mutables',
    'mappers',
    'ConfigHelper',
    'UpdateLayoutAnimations',
    'useAnimatedRef',
    'useAnimatedStyle',
    'WorkletEventHandler',
    'JSPropsUpdater',
    'updateProps',
    'util',
    'css/component/AnimatedComponent',
];

function needsUiThread(request, basedir) {
    const path = join(basedir, request).replaceAll(sep, '/');
    return (
        path.includes('react-native-worklets') ||
        (path.includes('react-native-reanimated') && REANIMATED_FILES.some(file => path.endsWith(`/${file}`)))
    );
}

module.exports = (request, options) => {
    const extensions = needsUiThread(request, options.basedir)
        ? options.extensions?.filter(extension => !extension.includes('native'))
        : options.extensions;
    return resolveAsReactNative(request, {...options, extensions});
};
