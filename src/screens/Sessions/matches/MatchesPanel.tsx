import type {Restaurant} from '@noshnod/contract';
import {useCallback, type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import MatchList from '../../../components/places/MatchList';
import Footer from '../../../components/shell/Footer';
import {decidedPlace, isRatable, matchedPlaces, nearMatches} from '../../../entities/session/outcome';
import {countedParticipants, isActiveHost} from '../../../entities/session/roster';
import type {SessionView} from '../../../entities/session/SessionView';
import {useDecide} from '../../../hooks/session/useDecide';
import {useNavigation} from '../../../hooks/useNavigation';
import {spacing} from '../../../styles/theme';
import Holdups from '../show/Holdups';
import RosterStrip from '../show/RosterStrip';
import NoMatch from './NoMatch';

interface Props {
    view: SessionView;
}

export default function MatchesPanel({view}: Props): ReactElement {
    const {session, matches} = view;
    const {id: sessionId, status} = session;
    const navigation = useNavigation();
    const decide = useDecide(view);
    const outcome = {
        decision: decidedPlace(view),
        matches: matchedPlaces(view),
        nearMatches: nearMatches(view),
        countedParticipants: countedParticipants(view).length,
    };
    const isHost = isActiveHost(view);
    const open = useCallback(
        (restaurant: Restaurant) =>
            navigation.push('Restaurants/Show', {
                restaurant,
                sessionId,
                canRate: isRatable({session, matches}, restaurant),
            }),
        [navigation, sessionId, session, matches],
    );
    return (
        <>
            <ScrollView contentContainerStyle={styles.content}>
                {status === 'active' && (
                    <RosterStrip sessionId={sessionId} participants={view.participants} people={view.people} />
                )}
                {status === 'active' && !outcome.decision && (
                    <Holdups view={view} onGoOn={() => navigation.push('Sessions/People', {sessionId})} />
                )}
                <MatchList
                    outcome={outcome}
                    onOpen={open}
                    onChoose={isHost ? decide.choose : undefined}
                    whenEmpty={<NoMatch view={view} />}
                />
            </ScrollView>
            {isHost && outcome.matches.length + outcome.nearMatches.length > 0 && (
                <Footer>
                    <Button icon="dice" title="Pick for us" loading={decide.isPending} onPress={decide.draw} />
                </Footer>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    content: {paddingBottom: spacing.xl},
});
