import type {FoundPlace, Place} from './Place';
import {chainKeyOf, possibleChainKeys, wordsWithoutBranch} from './placeNames';

type Link = [key: string, chainKey: string];

/** A name without a brand tag counts as a chain's when this many places have it. */
const BRANCHES_OF_A_CHAIN = 5;

function tally(keys: string[]): (key: string) => number {
    const counts = new Map<string, number>();
    keys.forEach(key => counts.set(key, (counts.get(key) ?? 0) + 1));
    return key => counts.get(key) ?? 0;
}

/** Each name that is known to belong to a chain, with that chain's key. Later evidence is stronger, and wins. */
function learnChains(places: FoundPlace[], neighbors: Place[]): Map<string, string> {
    const keys = [...places, ...neighbors].map(({chainKey}) => chainKey);
    const branded = places.flatMap(({chainKey, brand}): Link[] => (brand ? [[chainKey, chainKeyOf(brand)]] : []));
    const [countAll, countBranded] = [tally(keys), tally(branded.map(String))];
    return new Map([
        ...keys.filter(key => countAll(key) >= BRANCHES_OF_A_CHAIN).map((key): Link => [key, key]),
        ...neighbors
            .map(({name, chainKey}): Link => [chainKeyOf(name), chainKey])
            .filter(([key, chain]) => key !== chain),
        // A brand tag that few places of a name carry was left behind by an earlier tenant.
        ...branded.filter(link => countBranded(String(link)) >= countAll(link[0]) / 2),
        ...branded.map(([, brand]): Link => [brand, brand]),
    ]);
}

/** Null unless the site is named after the place, since many unrelated places link to one ordering or social site. */
function ownSite({name, website}: Place): string | null {
    const host = website?.split('/')[2]?.replace(/^www\./, '');
    const firstWord = host && wordsWithoutBranch(name)[0];
    return firstWord && host.includes(firstWord) ? `${firstWord} ${host}` : null;
}

/** Chains that share a site are one: "Bonchon Cambridge" takes the key of "Bonchon", which more places have. */
function linkBySite(places: Place[]): Map<string, string> {
    const count = tally(places.map(({chainKey}) => chainKey));
    const keyBySite = new Map<string, string>();
    const links = new Map<string, string>();
    for (const place of places.toSorted((a, b) => count(b.chainKey) - count(a.chainKey))) {
        const site = ownSite(place);
        if (site) {
            const key = links.get(place.chainKey) ?? keyBySite.get(site) ?? place.chainKey;
            links.set(place.chainKey, key);
            keyBySite.set(site, keyBySite.get(site) ?? key);
        }
    }
    return links;
}

function withChainKey(place: FoundPlace, chainKey = place.chainKey): FoundPlace {
    return chainKey === place.chainKey ? place : {...place, chainKey};
}

/**
 * Gives all branches of a chain one `chainKey`, though only some carry its brand tag and their names vary.
 * `neighbors` are other places, already stored.
 */
export default function linkChains(places: FoundPlace[], neighbors: Place[]): FoundPlace[] {
    const chains = learnChains(places, neighbors);
    const linked = places.map(place => {
        const known = possibleChainKeys(place.name).map(key => chains.get(key));
        return withChainKey(place, known.find(Boolean));
    });
    const siteLinks = linkBySite(linked);
    return linked.map(place => withChainKey(place, siteLinks.get(place.chainKey)));
}
