import {SUBCUISINES, SYNONYMS} from './cuisineTables';

const idBySynonym = new Map(
    Object.entries(SYNONYMS).flatMap(([id, synonyms]) => synonyms.map(synonym => [synonym, id] as const)),
);
const subcuisinesById = new Map(Object.entries(SUBCUISINES));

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
