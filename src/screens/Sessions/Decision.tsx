import type {ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Button from '../../components/Button';
import Inset from '../../components/Inset';
import PlaceButtons from '../../components/places/PlaceButtons';
import PlaceCard from '../../components/places/PlaceCard';
import ScrollScreen from '../../components/shell/ScrollScreen';
import Text from '../../components/Text';
import type {ScreenParams} from '../../definitions/Screens';
import {decisionText} from '../../entities/places/placeLinks';
import {decidedPlace} from '../../entities/session/outcome';
import {describeSupport} from '../../entities/session/sessionWords';
import {useDecisionSeen} from '../../hooks/session/useDecisionReveal';
import {useSession} from '../../hooks/session/useSession';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useHandOff} from '../../hooks/useHandOff';
import {spacing} from '../../styles/theme';
import Confetti from './decision/Confetti';
import NextSteps from './decision/NextSteps';
import Unavailable from './show/Unavailable';

type Props = ScreenParams['Sessions/Decision'];

const PICTURE_SHARE = 0.21;

export default function SessionsDecision({sessionId}: Props): ReactElement {
    const {view} = useSession(sessionId);
    const {share} = useHandOff();
    const {height} = useWindowDimensions();
    const place = view && decidedPlace(view);
    useDecisionSeen(sessionId);
    useAnnouncement(place ? `You're going to ${place.name}` : undefined);
    // After a tap on a notification, the phone's copy of the session may be older than the decision.
    if (!view || !place) {
        return <Unavailable sessionId={sessionId} />;
    }
    const {decision, openAt} = view.session;
    return (
        <ScrollScreen footer={<PlaceButtons place={place} offered={['directions']} />}>
            <Inset style={styles.hero}>
                <View>
                    <Text role="heading" variant="display" centered>
                        Let's eat!
                    </Text>
                    <Text variant="caption" color="muted" centered>
                        {decision?.drawn ? 'Picked at random' : "The host's pick"} · {describeSupport(view, place)}
                    </Text>
                </View>
                <PlaceCard place={place} plannedAt={openAt} minPictureHeight={height * PICTURE_SHARE} />
                <PlaceButtons place={place} offered={['call']}>
                    <Button variant="soft" icon="share-alt" title="Share" onPress={() => share(decisionText(place))} />
                </PlaceButtons>
            </Inset>
            <NextSteps view={view} place={place} />
            <Confetti key={place.id} />
        </ScrollScreen>
    );
}

const styles = StyleSheet.create({
    hero: {gap: spacing.lg},
});
