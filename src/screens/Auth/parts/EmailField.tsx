import type {ReactElement} from 'react';
import type {FieldValues} from 'react-hook-form';
import FormField, {type Props as FormFieldProps} from '../../../components/forms/FormField';

type Props<Values extends FieldValues, Parsed> = Omit<FormFieldProps<Values, Parsed>, 'label'>;

export default function EmailField<Values extends FieldValues, Parsed>(field: Props<Values, Parsed>): ReactElement {
    return (
        <FormField
            label="Email"
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="email"
            // iOS pairs a saved password only with a field that is marked as the user name.
            textContentType="username"
            enterKeyHint="next"
            submitBehavior="submit"
            {...field}
        />
    );
}
