import {zodResolver} from '@hookform/resolvers/zod';
import {displayNameSchema} from '@noshnod/contract';
import {useMutation} from '@tanstack/react-query';
import {useForm, type Control} from 'react-hook-form';
import {z} from 'zod';
import {useDiscardGuard} from '../useDiscardGuard';
import {useAccountScope, useApp} from '../useScreenContext';
import {useMe} from './useMe';

const profileSchema = z.object({
    displayName: displayNameSchema,
    /** The saved photo, until the user removes it. */
    photoUrl: z.string().nullable(),
    pickedPhoto: z.object({base64: z.string(), uri: z.string()}).nullable(),
});
type Profile = z.infer<typeof profileSchema>;

interface ProfileForm {
    control: Control<Profile>;
    isSaving: boolean;
    error: Error | null;
    pickPhoto(): void;
    removePhoto(): void;
    submit(): void;
}

/** Nothing reaches the server before `submit`. */
export function useProfileForm(onSaved?: () => void): ProfileForm {
    const {device, toasts} = useApp();
    const {change} = useAccountScope();
    const me = useMe();
    const {control, formState, handleSubmit, setValue} = useForm<Profile>({
        resolver: zodResolver(profileSchema),
        defaultValues: {displayName: me.displayName ?? '', photoUrl: me.photoUrl, pickedPhoto: null},
    });
    useDiscardGuard(formState.isDirty);

    const save = useMutation({
        // The name goes last, because a first name leads on to Home, where a refused photo could not be mended.
        mutationFn: async ({displayName, photoUrl, pickedPhoto}: Profile) => {
            if (pickedPhoto) {
                await change('setPhoto', {base64: pickedPhoto.base64});
            } else if (me.photoUrl && !photoUrl) {
                await change('removePhoto', {});
            }
            await change('updateMe', {displayName});
        },
        onSuccess: () => onSaved?.(),
    });

    return {
        control,
        isSaving: save.isPending,
        error: save.error,
        pickPhoto: () =>
            device.photoPicker.pick().then(
                photo => photo && setValue('pickedPhoto', photo, {shouldDirty: true}),
                () => toasts.show({tone: 'error', title: "Couldn't read that photo", body: 'Choose another one.'}),
            ),
        removePhoto: () => {
            setValue('photoUrl', null, {shouldDirty: true});
            setValue('pickedPhoto', null, {shouldDirty: true});
        },
        submit: handleSubmit(profile => save.mutate(profile)),
    };
}
