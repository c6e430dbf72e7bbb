import {useQuery} from '@tanstack/react-query';
import type {PermissionState} from '../definitions/Device';
import {checkPermission, type PermissionName} from '../services/permissions';
import {useIsInFront} from './useInFront';
import {useDevice} from './useScreenContext';

/** Checked again on each return to the screen, which may be from the system's settings. */
export function usePermission(name: PermissionName): {state: PermissionState | undefined; recheck(): Promise<unknown>} {
    const device = useDevice();
    const {data, refetch} = useQuery({
        queryKey: ['permission', name],
        queryFn: () => checkPermission(device, name),
        enabled: useIsInFront(),
    });
    return {state: data, recheck: () => refetch()};
}
