import type {ReactElement} from 'react';
import WithGroup from '../../components/groups/WithGroup';
import FormScreen from '../../components/shell/FormScreen';
import type {ScreenParams} from '../../definitions/Screens';
import {useApiMutation} from '../../hooks/useApi';
import {useNavigation} from '../../hooks/useNavigation';
import NameForm from './parts/NameForm';

type Props = ScreenParams['Groups/Rename'];

export default function GroupsRename({groupId}: Props): ReactElement {
    const renaming = useApiMutation('renameGroup', {onSuccess: useNavigation().close});
    return (
        <WithGroup groupId={groupId}>
            {group => (
                <FormScreen>
                    <NameForm
                        name={group.name}
                        hint="Every member will see the new name."
                        submitTitle="Save"
                        request={renaming}
                        onSubmit={name => renaming.mutate({groupId, name})}
                    />
                </FormScreen>
            )}
        </WithGroup>
    );
}
