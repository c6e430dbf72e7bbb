import {limits, type DeckSearch} from '@noshnod/contract';
import type {Candidate} from './Candidate';
import {judgeByAll, type Filter} from './filters';
import {MealFit, mealFit} from './mealFit';

interface Entry {
    candidate: Candidate;
    /** Known to meet every filter. */
    isCertain: boolean;
    fit: MealFit;
}

/** Chooses a deck's places from candidates that are offered nearest first. */
export default class Shortlist {
    private readonly entriesByChain = new Map<string, Entry>();
    private unbeatable = 0;

    constructor(
        private readonly filters: readonly Filter[],
        private readonly search: Pick<DeckSearch, 'sort' | 'mealType'>,
    ) {}

    /** Nothing farther away could change the choice. */
    get isSettled(): boolean {
        return this.search.sort !== 'rating' && this.unbeatable >= limits.candidates;
    }

    offer(candidate: Candidate): void {
        const {place} = candidate;
        const verdict = this.entriesByChain.has(place.chainKey) ? false : judgeByAll(this.filters, candidate);
        if (verdict === false) {
            return;
        }
        const entry = {candidate, isCertain: verdict === true, fit: mealFit(place, this.search.mealType)};
        this.entriesByChain.set(place.chainKey, entry);
        if (entry.isCertain && entry.fit === MealFit.Good) {
            this.unbeatable++;
        }
    }

    choose(): Candidate[] {
        const ratingOf = ({candidate}: Entry): number =>
            this.search.sort === 'rating' ? (candidate.avgRating ?? 0) : 0;
        // Sorting is stable, so equals stay nearest first.
        return [...this.entriesByChain.values()]
            .sort(
                (first, second) =>
                    Number(second.isCertain) - Number(first.isCertain) ||
                    first.fit - second.fit ||
                    ratingOf(second) - ratingOf(first),
            )
            .slice(0, limits.candidates)
            .map(({candidate}) => candidate);
    }
}
