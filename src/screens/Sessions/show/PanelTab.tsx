import {makeStyles} from '@rneui/themed';
import {memo, type ReactElement} from 'react';
import Pill from '../../../components/Pill';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import type {SessionPanel} from '../../../definitions/Screens';
import {spacing, TOUCH_TARGET} from '../../../styles/theme';

interface Props {
    panel: SessionPanel;
    count: number;
    isSelected: boolean;
    onSelect(panel: SessionPanel): void;
}

const LOOKS = {
    deck: {title: 'Deck', tone: 'neutral', counted: 'left'},
    matches: {title: 'Matches', tone: 'like', counted: 'so far'},
    chat: {title: 'Chat', tone: 'primary', counted: 'unread'},
} as const;

export default memo(function PanelTab({panel, count, isSelected, onSelect}: Props): ReactElement {
    const styles = useStyles();
    const {title, tone, counted} = LOOKS[panel];
    return (
        <Touchable
            role="tab"
            aria-selected={isSelected}
            aria-label={count > 0 ? `${title}, ${count} ${counted}` : title}
            onPress={() => onSelect(panel)}
            style={[styles.tab, panel === 'matches' && styles.wide, isSelected && styles.selected]}>
            <Text variant="label" color={isSelected ? 'primary' : 'muted'}>
                {title}
            </Text>
            {count > 0 && <Pill tone={tone}>{String(count)}</Pill>}
        </Touchable>
    );
});

const useStyles = makeStyles(({colors}) => ({
    tab: {
        flex: 1,
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'center',
        alignItems: 'center',
        justifyContent: 'center',
        columnGap: spacing.xs,
        borderBottomWidth: 2,
        borderBottomColor: colors.divider,
    },
    wide: {flex: 1.2},
    selected: {borderBottomColor: colors.primary},
}));
