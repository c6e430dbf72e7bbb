import type {DeckPreview, DeckSearch, FilterName} from '@noshnod/contract';
import {takeCensus} from '../../rules/candidates/census';
import {centerOf} from '../../rules/candidates/centerOf';
import type {Filter} from '../../rules/candidates/filters';
import {timeZoneAt} from '../../utils/geography/timeZoneAt';
import {requireMember} from '../access';
import type {Context} from '../Context';
import {chooseCandidates} from './chooseCandidates';
import {describeCoverageGap} from './coverage';
import {findCandidates, readEdition} from './findCandidates';
import {prepareFilters} from './prepareFilters';
import {recallOrChoose} from './recentChoices';

type CountCards = (filters: readonly Filter[]) => Promise<number>;

/** The filters of which removing any one brings places back, most helpful first. */
async function blameSingly(filters: readonly Filter[], countCards: CountCards): Promise<FilterName[]> {
    const gains = await Promise.all(
        filters.map(async ({name}) => ({name, cards: await countCards(filters.filter(other => other.name !== name))})),
    );
    return gains
        .filter(({cards}) => cards > 0)
        .sort((first, second) => second.cards - first.cards)
        .map(({name}) => name);
}

/** Filters that bring places back when all of them are removed. */
async function blameJointly(filters: readonly Filter[], countCards: CountCards): Promise<FilterName[]> {
    const harmless: Filter[] = [];
    for (const filter of filters) {
        if ((await countCards([...harmless, filter])) > 0) {
            harmless.push(filter);
        }
    }
    return filters.filter(filter => !harmless.includes(filter)).map(({name}) => name);
}

async function blame(filters: readonly Filter[], countCards: CountCards): Promise<FilterName[]> {
    const culprits = await blameSingly(filters, countCards);
    return culprits.length > 0 ? culprits : blameJointly(filters, countCards);
}

export async function previewDeck(
    context: Context,
    userId: string,
    groupId: string,
    search: DeckSearch,
): Promise<DeckPreview> {
    const {db} = context;
    await requireMember(db.manager, groupId, userId);
    const center = centerOf(search);
    const now = context.clock.now();
    const filters = await prepareFilters(context, groupId, search, now);
    const edition = await readEdition(db);
    const candidates = await findCandidates(db, edition, center, search.radiusKm, {withRatings: true});
    const isCovered = candidates.length > 0;
    const countCards: CountCards = async applied => (await chooseCandidates(candidates, applied, search)).length;
    const {length: count} = await recallOrChoose(edition, search, now, () =>
        chooseCandidates(candidates, filters, search),
    );
    return {
        ...takeCensus(candidates.filter(({distanceKm}) => distanceKm <= (search.maxDistanceKm ?? Infinity))),
        count,
        blamedFilters: count === 0 && isCovered ? await blame(filters, countCards) : [],
        timeZone: timeZoneAt(center),
        coverageGap: isCovered ? null : await describeCoverageGap(db.manager, center),
    };
}
