import {limits} from '@noshnod/contract';
import {useState, type ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import IconButton from '../IconButton';
import FormField, {type Props as FormFieldProps} from './FormField';

interface Props<Values extends FieldValues, Parsed> extends FormFieldProps<Values, Parsed> {
    /** States the rule, and has the password manager suggest a password instead of filling one in. */
    isNew?: boolean;
}

export default function PasswordField<Values extends FieldValues, Parsed>({
    isNew,
    ...field
}: Props<Values, Parsed>): ReactElement {
    const [isShown, setIsShown] = useState(false);
    return (
        <FormField
            secureTextEntry={!isShown}
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete={isNew ? 'new-password' : 'current-password'}
            hint={isNew ? `At least ${limits.minPasswordLength} characters.` : undefined}
            accessory={
                <IconButton
                    icon={isShown ? 'eye-slash' : 'eye'}
                    size={16}
                    label={`${isShown ? 'Hide' : 'Show'} ${field.label.toLowerCase()}`}
                    onPress={() => setIsShown(!isShown)}
                />
            }
            {...field}
        />
    );
}
