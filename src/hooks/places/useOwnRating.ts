import type {RouteReply} from '@noshnod/contract';
import {useQueryClient} from '@tanstack/react-query';
import unionBy from 'lodash/unionBy';
import {useApiAction, useApiQuery} from '../useApi';

interface OwnRating {
    stars: number | null;
    /** Shows at once, and goes back with a toast if the server does not take it. */
    rate(stars: number): void;
}

export function useOwnRating(restaurantId: string): OwnRating {
    const client = useQueryClient();
    const stored = useApiQuery('listRatings', {}).data?.ratings.find(rating => rating.restaurantId === restaurantId);
    const change = useApiAction('rate', "Couldn't save your rating", {
        // Without this, the old stars would come back until the list is fetched again.
        onSuccess: (_reply, rating) =>
            client.setQueryData<RouteReply<'listRatings'>>(
                ['listRatings', {}],
                held => held && {...held, ratings: unionBy([rating], held.ratings, 'restaurantId')},
            ),
    });
    return {
        stars: (change.isPending ? change.variables : stored)?.stars ?? null,
        rate: stars => change.mutate({restaurantId, stars}),
    };
}
