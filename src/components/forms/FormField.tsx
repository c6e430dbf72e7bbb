import type {ReactElement} from 'react';
import {useController, type Control, type FieldPathByValue, type FieldValues} from 'react-hook-form';
import TextField, {type Props as TextFieldProps} from './TextField';

export interface Props<Values extends FieldValues, Parsed> extends TextFieldProps {
    control: Control<Values, unknown, Parsed>;
    name: FieldPathByValue<Values, string>;
    /** Rewrites the text as it is entered. */
    tidy?(text: string): string;
}

/** A text field of a react-hook-form form. */
export default function FormField<Values extends FieldValues, Parsed>({
    control,
    name,
    tidy = text => text,
    ...rest
}: Props<Values, Parsed>): ReactElement {
    const {field, fieldState} = useController({control, name});
    return (
        <TextField
            ref={field.ref}
            value={field.value}
            onChangeText={text => field.onChange(tidy(text))}
            onBlur={field.onBlur}
            error={fieldState.error?.message}
            {...rest}
        />
    );
}
