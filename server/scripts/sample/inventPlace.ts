import dietsFromTags from '../../src/factories/places/dietsFromTags';
import type {Place} from '../../src/rules/imports/Place';
import {chainKeyOf} from '../../src/rules/imports/placeNames';
import type {City} from './cities';
import {hoursByTrade, unreadableHours} from './hours';
import inventSite from './inventSite';
import type {Concept} from './readConcepts';

/** Each detail is sometimes missing, as on a real map. Phones and sites are in the ranges reserved for fiction. */
export default function inventPlace(
    chance: Chance.Chance,
    name: string,
    concept: Concept,
    city: City,
): Omit<Place, 'id'> {
    const sometimes = <Value>(likelihood: number, value: Value): Value | null =>
        chance.bool({likelihood}) ? value : null;
    const chainKey = chainKeyOf(name);
    const cuisine = sometimes(94, concept.cuisine) ?? [];
    const dietTags = Object.fromEntries(concept.diets.map(diet => [`diet:${diet}`, sometimes(40, 'yes') ?? 'no']));
    const website = sometimes(75, `https://${chainKey.replace(/\W/g, '')}.example.com/`);
    return {
        name,
        chainKey,
        kind: concept.kind,
        cuisine,
        diets: dietsFromTags(dietTags, cuisine),
        priceLevel: sometimes(88, chance.pickone(concept.prices)),
        phone: sometimes(85, `+1 ${city.areaCode} 555 0${chance.integer({min: 100, max: 199})}`),
        website,
        menuUrl: website && sometimes(55, `${website}menu`),
        openingHours: sometimes(
            90,
            sometimes(2, chance.pickone(unreadableHours)) ?? chance.pickone(hoursByTrade[concept.trade]),
        ),
        ...inventSite(chance, city),
        ...sometimes(5, {address: null}),
    };
}
