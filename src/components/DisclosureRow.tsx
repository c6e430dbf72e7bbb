import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Icon, {type IconName} from './Icon';
import ListRow from './ListRow';
import Text from './Text';
import Touchable from './Touchable';

interface Props {
    title: string;
    subtitle?: string;
    icon: IconName;
    valueLabel?: string;
    isOpen: boolean;
    onToggle?(): void;
}

/** A row that unfolds something in place. */
export default function DisclosureRow({valueLabel, isOpen, onToggle, ...words}: Props): ReactElement {
    const detail = (
        <>
            {!!valueLabel && (
                <Text color="muted" style={styles.value}>
                    {valueLabel}
                </Text>
            )}
            <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={13} color="outline" />
        </>
    );
    const row = <ListRow {...words} detail={detail} />;
    return onToggle ? (
        <Touchable aria-expanded={isOpen} onPress={onToggle}>
            {row}
        </Touchable>
    ) : (
        row
    );
}

const styles = StyleSheet.create({
    value: {maxWidth: '45%', textAlign: 'right'},
});
