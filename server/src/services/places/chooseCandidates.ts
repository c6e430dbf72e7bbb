import type {DeckSearch} from '@noshnod/contract';
import type {Candidate} from '../../rules/candidates/Candidate';
import type {Filter} from '../../rules/candidates/filters';
import {nearestFirst} from '../../rules/candidates/ordering';
import Shortlist from '../../rules/candidates/Shortlist';
import {visitInTurns} from '../../utils/scheduling/turns';

/** Works in turns, because the first late-night search of a day reads the hours of a thousand places. */
export async function chooseCandidates(
    candidates: readonly Candidate[],
    filters: readonly Filter[],
    search: DeckSearch,
): Promise<Candidate[]> {
    const shortlist = new Shortlist(filters, search);
    await visitInTurns(
        nearestFirst(candidates),
        candidate => shortlist.offer(candidate),
        () => shortlist.isSettled,
    );
    return shortlist.choose();
}
