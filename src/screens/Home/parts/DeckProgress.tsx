import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Pill from '../../../components/Pill';
import Text from '../../../components/Text';
import {unreadCount} from '../../../entities/chat/messages';
import {deckSize} from '../../../entities/session/deck';
import type {SessionView} from '../../../entities/session/SessionView';
import {countOf} from '../../../entities/wording';
import {radii, spacing} from '../../../styles/theme';

interface Props {
    view: SessionView;
}

export default function DeckProgress({view}: Props): ReactElement {
    const styles = useStyles();
    const dealt = deckSize(view);
    const swiped = dealt - view.cards.length;
    const matches = view.matches.length;
    const unread = unreadCount(view);
    return (
        <View style={styles.progress}>
            <View style={styles.counts}>
                <Text variant="caption" color="muted" style={styles.swiped}>
                    {dealt === 0 ? 'Nothing to swipe' : `${swiped} of ${dealt} swiped`}
                </Text>
                {unread > 0 && <Pill tone="primary" icon="comment">{`${unread} unread`}</Pill>}
                <Pill tone={matches > 0 ? 'like' : 'neutral'} icon="heart">
                    {countOf(matches, 'match', 'matches')}
                </Pill>
            </View>
            <View style={styles.track}>
                {swiped > 0 && <View style={[styles.fill, {width: `${(100 * swiped) / dealt}%`}]} />}
            </View>
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    progress: {gap: spacing.sm},
    counts: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs},
    swiped: {flexGrow: 1},
    track: {height: 6, borderRadius: radii.round, backgroundColor: colors.divider},
    fill: {flex: 1, borderRadius: radii.round, backgroundColor: colors.primary},
}));
