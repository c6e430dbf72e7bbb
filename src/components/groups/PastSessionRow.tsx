import type {SessionSummary} from '@noshnod/contract';
import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {formatDay} from '../../entities/dates';
import {describeOutcome} from '../../entities/groups/pastSessions';
import {useNavigation} from '../../hooks/useNavigation';
import {radii} from '../../styles/theme';
import Icon from '../Icon';
import ListRow from '../ListRow';
import CuisineArt from '../places/CuisineArt';

interface Props {
    session: SessionSummary;
    now: number;
}

const PICTURE_SIZE = 56;

export default function PastSessionRow({session, now}: Props): ReactElement {
    const styles = useStyles();
    const navigation = useNavigation();
    const {place, headline, tally} = describeOutcome(session);
    const noPicture = (
        <View style={styles.noPicture}>
            <Icon name="utensils" color="outline" />
        </View>
    );
    return (
        <ListRow
            leading={place ? <CuisineArt place={place} size={PICTURE_SIZE} /> : noPicture}
            title={headline}
            subtitle={`${formatDay(session.startedAt, now)} · ${session.areaLabel}\n${tally}`.trim()}
            onPress={() => navigation.push('History/Show', {sessionId: session.id})}
        />
    );
}

const useStyles = makeStyles(({colors}) => ({
    noPicture: {
        width: PICTURE_SIZE,
        height: PICTURE_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.control,
        backgroundColor: colors.sunken,
    },
}));
