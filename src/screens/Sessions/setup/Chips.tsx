import {makeStyles} from '@rneui/themed';
import xor from 'lodash/xor';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import type {Choice} from '../../../entities/Choice';
import {countOf} from '../../../entities/wording';
import {radii, spacing, TOUCH_TARGET} from '../../../styles/theme';

interface Props<Value> {
    /** `count` is how many places a choice has. */
    choices: readonly (Choice<Value> & {count?: number})[];
    value: Value[];
    onChange(value: Value[]): void;
    /** Follows the last chip. */
    children?: ReactNode;
}

/** Choices of which any number can be on. */
export default function Chips<Value>({choices, value: chosen, onChange, children}: Props<Value>): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.chips}>
            {choices.map(({value, label, count}) => {
                const isOn = chosen.includes(value);
                return (
                    <Touchable
                        key={String(value)}
                        role="checkbox"
                        aria-checked={isOn}
                        aria-label={count === undefined ? label : `${label}, ${countOf(count, 'place')}`}
                        onPress={() => onChange(xor(chosen, [value]))}
                        style={[styles.chip, isOn && styles.on]}>
                        <Text variant="label" color={isOn ? 'onFill' : 'text'} style={styles.label}>
                            {label}
                        </Text>
                        {count !== undefined && (
                            <Text variant="caption" color={isOn ? 'onFill' : 'muted'}>
                                {count}
                            </Text>
                        )}
                    </Touchable>
                );
            })}
            {children}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    chips: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        minWidth: TOUCH_TARGET + spacing.md,
        maxWidth: '100%',
        minHeight: TOUCH_TARGET,
        paddingHorizontal: spacing.md,
        borderWidth: 1,
        borderRadius: radii.card,
        borderColor: colors.divider,
        backgroundColor: colors.sunken,
    },
    on: {borderColor: colors.primary, backgroundColor: colors.primary},
    label: {flexShrink: 1},
}));
