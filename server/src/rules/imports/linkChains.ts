import type {FoundPlace, Place} from './Place';
import {chainKeyOf, wordsWithoutBranch} from './placeNames';

/** What follows a chain's name on some of its signs: "Starbucks Coffee", "Chipotle Mexican Grill". */
const DESCRIPTIONS = new Set(
    `bakery bar barbecue barbeque bbq bread burger burgers cafe cantina chicken co coffee company counter cream donuts
    drive express fingers grill hamburgers ice italian juice kitchen louisiana mediterranean mexican organic pho pickup
    pizza pizzeria roasters sandwiches shop subs sushi tea thai thru`.split(/\s+/),
);
/** A name without a brand tag counts as a chain's when this many places have it. */
const BRANCHES_OF_A_CHAIN = 5;

/** Each name that is known to belong to a chain, with that chain's key. Later evidence is stronger, and wins. */
function learnChains(places: FoundPlace[], neighbors: Place[]): Map<string, string> {
    const counts = new Map<string, number>();
    [...places, ...neighbors].forEach(({chainKey}) => counts.set(chainKey, (counts.get(chainKey) ?? 0) + 1));
    const common = [...counts].filter(([, count]) => count >= BRANCHES_OF_A_CHAIN).map(([key]) => key);
    const linked = neighbors.map(({name, chainKey}) => [chainKeyOf(name), chainKey] as const);
    const branded = places.flatMap(({chainKey, brand}) => (brand ? [[chainKey, chainKeyOf(brand)] as const] : []));
    return new Map([
        ...common.map(key => [key, key] as const),
        ...linked.filter(([name, chain]) => name !== chain),
        ...branded,
        ...branded.map(([, brand]) => [brand, brand] as const),
    ]);
}

/** The chain with the shortest name that `text` starts with, if only descriptions follow. */
function chainNamed(text: string, chains: Map<string, string>): string | undefined {
    const words = wordsWithoutBranch(text);
    const shortest = words.findLastIndex(word => !DESCRIPTIONS.has(word)) + 1 || words.length;
    for (let length = shortest; length <= words.length; length++) {
        const chain = chains.get(words.slice(0, length).join(''));
        if (chain) {
            return chain;
        }
    }
    return undefined;
}

/**
 * Gives all branches of a chain one `chainKey`, though only some carry its brand tag and their names vary.
 * `neighbors` are other places, already stored.
 */
export default function linkChains(places: FoundPlace[], neighbors: Place[]): FoundPlace[] {
    const chains = learnChains(places, neighbors);
    return places.map(place => ({...place, chainKey: chainNamed(place.name, chains) ?? place.chainKey}));
}
