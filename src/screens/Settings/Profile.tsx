import type {ReactElement} from 'react';
import FormScreen from '../../components/FormScreen';
import ProfileForm from '../../components/ProfileForm';
import {useNavigation} from '../../hooks/useNavigation';

export default function SettingsProfile(): ReactElement {
    const {close} = useNavigation();
    return (
        <FormScreen>
            <ProfileForm submitTitle="Save" onSaved={close} />
        </FormScreen>
    );
}
