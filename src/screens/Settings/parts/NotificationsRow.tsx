import type {ReactElement} from 'react';
import SwitchRow from '../../../components/forms/SwitchRow';
import Inset from '../../../components/Inset';
import PermissionNotice from '../../../components/PermissionNotice';
import {usePreference} from '../../../hooks/account/usePreference';
import {usePermission} from '../../../hooks/usePermission';
import {useDevice} from '../../../hooks/useScreenContext';
import {askPermission} from '../../../services/permissions';

export default function NotificationsRow(): ReactElement {
    const device = useDevice();
    const permission = usePermission('notifications');
    const [isEnabled, setIsEnabled] = usePreference('pushEnabled');
    const change = (isOn: boolean): void => {
        setIsEnabled(isOn);
        if (isOn) {
            askPermission(device, 'notifications').then(permission.recheck, device.crashReports.report);
        }
    };
    return (
        <>
            <SwitchRow
                icon="bell"
                title="Notifications"
                subtitle="Sessions, matches and messages"
                value={isEnabled}
                onChange={change}
            />
            {isEnabled && permission.state === 'denied' && (
                <Inset>
                    <PermissionNotice message="This phone blocks Noshnod's notifications. Allow them in its settings." />
                </Inset>
            )}
        </>
    );
}
