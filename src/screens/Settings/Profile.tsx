import type {ReactElement} from 'react';
import ProfileForm from '../../components/forms/ProfileForm';
import FormScreen from '../../components/shell/FormScreen';
import {useNavigation} from '../../hooks/useNavigation';

export default function SettingsProfile(): ReactElement {
    const {close} = useNavigation();
    return (
        <FormScreen>
            <ProfileForm submitTitle="Save" onSaved={close} />
        </FormScreen>
    );
}
