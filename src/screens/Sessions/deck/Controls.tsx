import type {Restaurant} from '@noshnod/contract';
import {makeStyles} from '@rneui/themed';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import IconButton from '../../../components/IconButton';
import type {DeckActions} from '../../../hooks/session/useDeck';
import {useMenu} from '../../../hooks/useMenu';
import {spacing} from '../../../styles/theme';

interface Props {
    hasCards: boolean;
    canUndo: boolean;
    actions: DeckActions;
}

const LARGE_BUTTON = 64;

export default memo(function Controls({hasCards, canUndo, actions}: Props): ReactElement {
    const styles = useStyles();
    const showMenu = useMenu();
    const onTopCard = (act: (top: Restaurant) => void) => (): void => {
        const top = actions.topCard();
        if (top) {
            act(top);
        }
    };
    const showOverflow = (top: Restaurant): void =>
        showMenu(top.name, [
            {label: 'Show details', onPress: () => actions.open(top)},
            {label: "Don't suggest again", onPress: () => actions.hide(top)},
        ]);
    return (
        <View style={styles.row}>
            <IconButton icon="undo-alt" label="Undo" disabled={!canUndo} onPress={actions.undo} style={styles.small} />
            <IconButton
                icon="times"
                label="Pass"
                color="text"
                size={28}
                disabled={!hasCards}
                onPress={onTopCard(top => actions.swipe(top, 'pass'))}
                style={[styles.large, styles.pass]}
            />
            <IconButton
                icon="heart"
                label="Like"
                color="onFill"
                size={26}
                disabled={!hasCards}
                onPress={onTopCard(top => actions.swipe(top, 'like'))}
                style={[styles.large, styles.like]}
            />
            <IconButton
                icon="ellipsis-h"
                label="More"
                disabled={!hasCards}
                onPress={onTopCard(showOverflow)}
                style={styles.small}
            />
        </View>
    );
});

const useStyles = makeStyles(({colors}) => ({
    row: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.lg, padding: spacing.sm},
    small: {backgroundColor: colors.sunken},
    large: {width: LARGE_BUTTON, height: LARGE_BUTTON, marginHorizontal: spacing.xs},
    pass: {borderWidth: 1.5, borderColor: colors.outline, backgroundColor: colors.surface},
    like: {backgroundColor: colors.like},
}));
