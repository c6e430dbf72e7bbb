import type {SessionSummary} from '@noshnod/contract';
import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Icon from '../../../components/Icon';
import Panel from '../../../components/Panel';
import PanelHeader from '../../../components/PanelHeader';
import CuisineArt from '../../../components/places/CuisineArt';
import Text from '../../../components/Text';
import {describeOuting} from '../../../entities/groups/sessionSummaries';
import {useSession} from '../../../hooks/session/useSession';
import {useNavigation} from '../../../hooks/useNavigation';
import {radii, spacing, TOUCH_TARGET} from '../../../styles/theme';
import DeckProgress from './DeckProgress';

interface Props {
    session: SessionSummary;
}

/** The whole card is the button. Its picture is the card that waits on top of the deck. */
export default function ResumeCard({session}: Props): ReactElement {
    const styles = useStyles();
    const navigation = useNavigation();
    const {view} = useSession(session.id);
    const pictured = view?.cards[0] ?? session.matches[0];
    return (
        <Panel onPress={() => navigation.push('Sessions/Show', {sessionId: session.id})}>
            <PanelHeader
                leading={pictured && <CuisineArt place={pictured} size={48} />}
                title={session.groupName}
                subtitle={describeOuting(session)}
            />
            {view && <DeckProgress view={view} />}
            <View style={styles.resume}>
                <Text variant="heading" color="onFill">
                    Resume
                </Text>
                <Icon name="arrow-right" size={14} color="onFill" />
            </View>
        </Panel>
    );
}

const useStyles = makeStyles(({colors}) => ({
    resume: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        minHeight: TOUCH_TARGET,
        borderRadius: radii.control,
        backgroundColor: colors.primary,
    },
}));
