import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {Choice} from '../../entities/Choice';
import {radii, spacing, TOUCH_TARGET} from '../../styles/theme';
import Text from '../Text';
import Touchable from '../Touchable';

interface Props<Value> {
    /** What a screen reader calls the set. */
    label: string;
    choices: readonly Choice<Value>[];
    value: Value;
    onChange(value: Value): void;
}

/** Two or three choices side by side, of which one is on. */
export default function Segments<Value>({label, choices, value, onChange}: Props<Value>): ReactElement {
    const styles = useStyles();
    return (
        <View role="radiogroup" aria-label={label} style={styles.track}>
            {choices.map(choice => {
                const isOn = choice.value === value;
                return (
                    <Touchable
                        key={choice.label}
                        role="radio"
                        aria-checked={isOn}
                        onPress={() => isOn || onChange(choice.value)}
                        style={[styles.segment, isOn && styles.on]}>
                        <Text variant="label" color={isOn ? 'primary' : 'muted'} centered>
                            {choice.label}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    track: {flexDirection: 'row', borderRadius: radii.control, backgroundColor: colors.sunken},
    segment: {
        flexGrow: 1,
        flexShrink: 1,
        minWidth: TOUCH_TARGET,
        minHeight: TOUCH_TARGET,
        justifyContent: 'center',
        padding: spacing.xs,
        borderWidth: 1,
        borderRadius: radii.control,
        borderColor: 'transparent',
    },
    on: {borderColor: colors.primary, backgroundColor: colors.surface},
}));
