import type {Area} from '@noshnod/contract';
import {useMutation} from '@tanstack/react-query';
import {useEffect, useEffectEvent} from 'react';
import {explain} from '../../services/api/ApiError';
import {locate} from '../../services/locate';
import {useAccountScope, useDevice} from '../useScreenContext';

const NO_FIX = "Couldn't get location. Try again, or enter a city or ZIP code.";

/** Takes a fix on mounting. A fix that arrives after unmounting is dropped. */
export function useLocationFix(onFound: (area: Area) => void, onDenied: () => void): {problem?: string; retry(): void} {
    const device = useDevice();
    const {api} = useAccountScope();
    const {mutate, data, error} = useMutation({mutationFn: () => locate(device, api)});
    const takeFix = (): void =>
        mutate(undefined, {
            onSuccess: outcome => {
                if (outcome === 'denied') {
                    onDenied();
                } else if (outcome !== 'noFix') {
                    onFound(outcome);
                }
            },
        });
    const takeFirstFix = useEffectEvent(takeFix);
    useEffect(() => takeFirstFix(), []);

    const failure = error ? explain(error) : undefined;
    return {problem: data === 'noFix' ? NO_FIX : failure, retry: takeFix};
}
