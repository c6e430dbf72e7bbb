import {useEffect} from 'react';
import {askPermission} from '../services/permissions';
import {useMe} from './account/useMe';
import {useDevice} from './useScreenContext';

/** For the screens where notifications first matter: once the user has a group, others can start a session. */
export function useNotificationPrompt(): void {
    const device = useDevice();
    const {pushEnabled} = useMe();
    useEffect(() => {
        if (pushEnabled) {
            askPermission(device, 'notifications').catch(error => device.crashReports.report(error));
        }
    }, [device, pushEnabled]);
}
