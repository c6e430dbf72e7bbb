import type {OutsideRecord} from '../../utils/placeFiles/OutsideRecord';

// `closed`, `off "until spring"`, or nothing but a remark like `"closed while we move"`.
const NEVER_OPEN = /^((closed|off)( ".*")?|"?closed (for (the|renovation|remodel)|while|until further|due to).*)$/i;
const FOR_NOW = /(temporarily|currently).closed|closed.temporarily|(coming|opening).soon/i;
const TIME = /\d:\d\d/;

/** Nobody can eat there, whatever a session's filters are, though a later file may say that it has opened. */
export function isClosedForNow({tags, listing}: OutsideRecord): boolean {
    const {name = '', opening_hours: hours = ''} = tags;
    return (
        [name, listing?.status ?? ''].some(text => FOR_NOW.test(text)) ||
        (!TIME.test(hours) && (NEVER_OPEN.test(hours) || FOR_NOW.test(hours)))
    );
}
