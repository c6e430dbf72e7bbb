import type {Tags} from '../../utils/placeFiles/OutsideRecord';

const MAX_LINK_LENGTH = 2000;
// Also as mistyped or pasted twice: "https.//", "http://https://".
const SCHEME = /^(?:(?:www\.)?h*(https?)[:.]?\/\/?)+/i;
const PUBLIC_HOST = /^([\w-]+\.)+([a-z]{2,}|xn--[\w-]+)\.?$/;

function cleanLink(text: string): string | undefined {
    const link = SCHEME.test(text) ? text.replace(SCHEME, '$1://') : `https://${text}`;
    if (link.length > MAX_LINK_LENGTH || !URL.canParse(link)) {
        return undefined;
    }
    // An email address would pass for a link with a user name.
    const {hostname, username, password, href} = new URL(link);
    return PUBLIC_HOST.test(hostname) && !username && !password ? href : undefined;
}

/** The first web address under any of the keys. It is always http or https. */
export default function linkFromTags(tags: Tags, keys: string[]): string | null {
    const candidates = keys.flatMap(key => tags[key]?.split(/[;\n]|, |[ ,](?=https?:)/) ?? []);
    return candidates.map(text => cleanLink(text.trim())).find(Boolean) ?? null;
}
