import {useController} from 'react-hook-form';
import type {SetupDraft} from '../../entities/setup/SetupDraft';

interface SetupField<Value> {
    value: Value;
    onChange(value: Value): void;
}

/** One value of the surrounding setup form, in the shape that controls take as props. */
export function useSetupField<Name extends keyof SetupDraft>(name: Name): SetupField<SetupDraft[Name]> {
    const {value, onChange} = useController({name}).field;
    return {value, onChange};
}
