import type {RestaurantLabel, SessionSummary} from '@noshnod/contract';
import compact from 'lodash/compact';
import {countOf} from '../wording';

interface Outcome {
    /** The place that stands for the session. */
    place: RestaurantLabel | undefined;
    headline: string;
    /** "Decided · 3 matches". Empty when nothing came of the session. */
    tally: string;
}

/** How a session came out: where the group went, or else what matched. */
export function describeOutcome({decision, matches}: Pick<SessionSummary, 'decision' | 'matches'>): Outcome {
    const place = decision ?? matches[0];
    const names = matches.map(match => match.name);
    const matchCount = matches.length > 0 && countOf(matches.length, 'match', 'matches');
    return {
        place,
        headline: decision?.name ?? (names.slice(0, 3).join(', ') || 'No matches'),
        tally: compact([decision && 'Decided', matchCount, place?.isSample && 'Sample']).join(' · '),
    };
}
