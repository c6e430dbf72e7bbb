import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {useMe} from '../../hooks/account/useMe';
import {useProfileForm} from '../../hooks/account/useProfileForm';
import {spacing} from '../../styles/theme';
import Avatar from '../Avatar';
import Button from '../Button';
import ErrorNotice from '../ErrorNotice';
import Inset from '../Inset';
import FormField from './FormField';

interface Props {
    submitTitle: string;
    onSaved?(): void;
}

/** The user's name and photo. It goes inside a FormScreen, and brings its own margins. */
export default function ProfileForm({submitTitle, onSaved}: Props): ReactElement {
    const {id} = useMe();
    const {control, isSaving, error, pickPhoto, removePhoto, submit} = useProfileForm(onSaved);
    const [displayName, photoUrl, pickedPhoto] = useWatch({control, name: ['displayName', 'photoUrl', 'pickedPhoto']});
    const hasPhoto = !!(pickedPhoto ?? photoUrl);
    return (
        <Inset>
            <View style={styles.photo}>
                <Avatar person={{id, displayName, photoUrl}} previewUri={pickedPhoto?.uri} size={96} />
                <View style={styles.photoActions}>
                    <Button
                        compact
                        variant="plain"
                        icon="camera"
                        title={hasPhoto ? 'Change photo' : 'Add a photo'}
                        onPress={pickPhoto}
                    />
                    {hasPhoto && <Button compact variant="plain" title="Remove photo" onPress={removePhoto} />}
                </View>
            </View>
            <FormField
                control={control}
                name="displayName"
                label="Your name"
                hint="Your groups see it, and friends can find you by it."
                autoComplete="name"
                autoCapitalize="words"
                autoCorrect={false}
                enterKeyHint="done"
                onSubmitEditing={() => submit()}
            />
            <ErrorNotice error={error} onRetry={submit} />
            <Button title={submitTitle} loading={isSaving} onPress={submit} />
        </Inset>
    );
}

const styles = StyleSheet.create({
    photo: {alignItems: 'center', gap: spacing.xs},
    photoActions: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center'},
});
