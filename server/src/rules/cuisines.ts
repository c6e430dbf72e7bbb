import {OTHER_CUISINES, SUBCUISINES, SYNONYMS} from './cuisineTables';

const idBySynonym = new Map(
    Object.entries(SYNONYMS).flatMap(([id, synonyms]) => synonyms.map(synonym => [synonym, id] as const)),
);
const subcuisinesById = new Map(Object.entries(SUBCUISINES));
const knownIds = new Set([Object.keys(SYNONYMS), Object.entries(SUBCUISINES), OTHER_CUISINES].flat(3));

// "Thai food" and "Thai restaurant" are Thai, but "soul food" is not soul.
const FILLER = /(?<!^(comfort|fast|fried|health|sea|soul|street))_(food|cuisine|restaurants?)$/;

/** The one id for any spelling or synonym of a cuisine: "Steak", "steak-house" and "Steakhouse" are `steak_house`. */
export function foldCuisine(text: string): string {
    const id = text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/(?<=[a-z])\p{M}+|['’]/gu, '')
        .normalize()
        .replaceAll('&', ' and ')
        .split(/[^\p{L}\p{M}\p{N}]+/u)
        .filter(Boolean)
        .join('_')
        .replace(FILLER, '');
    return idBySynonym.get(id) ?? id;
}

/** A cuisine and all that it includes: Japanese includes sushi and ramen. */
export function withSubcuisines(id: string): string[] {
    return [...new Set([id, ...(subcuisinesById.get(id) ?? []).flatMap(withSubcuisines)])];
}

/** Any cuisine is accepted where one is expected. This is for text that may just as well be "bank". */
export function isKnownCuisine(id: string): boolean {
    return knownIds.has(id);
}
