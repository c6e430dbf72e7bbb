import {limits, type DeckSearch} from '@noshnod/contract';
import sortBy from 'lodash/sortBy';
import type {Candidate} from './Candidate';
import {judgeByAll, type Filter} from './filters';
import {MealFit, mealFit} from './mealFit';

/** Chooses a deck's places from candidates that are offered nearest first. */
export default class Shortlist {
    private readonly chains = new Set<string>();
    /** Known to meet every filter. */
    private readonly certain: Candidate[] = [];
    /** These pass only because a field is unknown. */
    private readonly uncertain: Candidate[] = [];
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
        const verdict = this.chains.has(place.chainKey) ? false : judgeByAll(this.filters, candidate);
        if (verdict === false) {
            return;
        }
        this.chains.add(place.chainKey);
        (verdict ? this.certain : this.uncertain).push(candidate);
        if (verdict && mealFit(place, this.search.mealType) === MealFit.Good) {
            this.unbeatable++;
        }
    }

    choose(): Candidate[] {
        const fillers = this.certain.length < limits.candidates ? this.bestFirst(this.uncertain) : [];
        return [...this.bestFirst(this.certain), ...fillers].slice(0, limits.candidates);
    }

    /** Sorting is stable, so equals stay nearest first. */
    private bestFirst(candidates: Candidate[]): Candidate[] {
        const {mealType, sort} = this.search;
        return sortBy(
            candidates,
            ({place}) => mealFit(place, mealType),
            ({avgRating}) => (sort === 'rating' ? -(avgRating ?? 0) : 0),
        );
    }
}
