import type {ReactElement} from 'react';
import {usePastSessions} from '../../hooks/groups/usePastSessions';
import {useNavigation} from '../../hooks/useNavigation';
import {useNow} from '../../hooks/useNow';
import Button from '../Button';
import HintBox from '../HintBox';
import Inset from '../Inset';
import QueryView from '../QueryView';
import PastSessionRow from './PastSessionRow';

interface Props {
    groupId: string;
    limit: number;
}

/** A group's latest ended sessions, and the way to the rest. */
export default function PastSessions({groupId, limit}: Props): ReactElement {
    const navigation = useNavigation();
    const now = useNow();
    return (
        <QueryView query={usePastSessions(groupId)}>
            {sessions => (
                <>
                    {sessions.length === 0 && (
                        <Inset>
                            <HintBox icon="history" message="No past sessions yet. Each one lands here when it ends." />
                        </Inset>
                    )}
                    {sessions.slice(0, limit).map(session => (
                        <PastSessionRow key={session.id} session={session} now={now} />
                    ))}
                    {sessions.length > limit && (
                        <Button
                            compact
                            variant="plain"
                            title="See all"
                            onPress={() => navigation.push('History/Group', {groupId})}
                        />
                    )}
                </>
            )}
        </QueryView>
    );
}
