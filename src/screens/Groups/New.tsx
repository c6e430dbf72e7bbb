import type {ReactElement} from 'react';
import FormScreen from '../../components/shell/FormScreen';
import {useEnterGroup} from '../../hooks/groups/useEnterGroup';
import {useApiMutation} from '../../hooks/useApi';
import NameForm from './parts/NameForm';

export default function GroupsNew(): ReactElement {
    const creation = useApiMutation('createGroup', {onSuccess: useEnterGroup()});
    return (
        <FormScreen>
            <NameForm
                hint="Such as Lunch crew or Date night. Next, you'll get a code to invite people with."
                submitTitle="Create"
                request={creation}
                onSubmit={name => creation.mutate({name})}
            />
        </FormScreen>
    );
}
