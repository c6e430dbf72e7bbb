/* global globalThis */
// Takes away what Node has and React Native 0.85 on Hermes lacks, so that code which needs it fails here too.
const MISSING = [
    [
        Intl,
        ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter', 'supportedValuesOf'],
    ],
    [Array.prototype, ['toSorted']],
    [Object, ['groupBy']],
    [globalThis, ['crypto', 'FinalizationRegistry', 'structuredClone', 'TextDecoder']],
];

for (const [owner, names] of MISSING) {
    names.forEach(name => delete owner[name]);
}

globalThis.WebSocket = require('ws');
