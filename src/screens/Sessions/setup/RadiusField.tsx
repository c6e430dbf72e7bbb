import {limits} from '@noshnod/contract';
import {makeStyles, Slider} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import IconButton from '../../../components/IconButton';
import Inset from '../../../components/Inset';
import Text from '../../../components/Text';
import {stepRadius} from '../../../entities/setup/distances';
import {formatDistance} from '../../../entities/units';
import {useUnits} from '../../../hooks/account/useMe';
import {useSetupField} from '../../../hooks/setup/useSetupField';
import {useColors} from '../../../hooks/useColors';
import {spacing, TOUCH_TARGET} from '../../../styles/theme';

const THUMB_TOUCH_SIZE = {width: TOUCH_TARGET, height: TOUCH_TARGET};

export default function RadiusField(): ReactElement {
    const styles = useStyles();
    const colors = useColors();
    const units = useUnits();
    const {value, onChange} = useSetupField('radiusKm');
    const stepButton = (step: 1 | -1): ReactElement => {
        const next = stepRadius(value, step, units);
        return (
            <IconButton
                icon={step > 0 ? 'plus' : 'minus'}
                label={`${step > 0 ? 'Widen' : 'Narrow'} radius to ${formatDistance(next, units)}`}
                size={14}
                color="primary"
                disabled={next === value}
                onPress={() => onChange(next)}
                style={styles.step}
            />
        );
    };
    return (
        <Inset style={styles.field}>
            <View style={styles.line}>
                <Text variant="label">Radius</Text>
                <Text variant="heading">{formatDistance(value, units)}</Text>
            </View>
            <View style={styles.line}>
                {stepButton(-1)}
                {/* A screen reader cannot move @rneui's slider, and uses the buttons. */}
                <View aria-hidden style={styles.track}>
                    <Slider
                        value={value}
                        onValueChange={onChange}
                        minimumValue={limits.minRadiusKm}
                        maximumValue={limits.maxRadiusKm}
                        step={1}
                        minimumTrackTintColor={colors.primary}
                        maximumTrackTintColor={colors.divider}
                        thumbTintColor={colors.primary}
                        thumbStyle={styles.thumb}
                        thumbTouchSize={THUMB_TOUCH_SIZE}
                    />
                </View>
                {stepButton(1)}
            </View>
        </Inset>
    );
}

const useStyles = makeStyles(({colors}) => ({
    field: {gap: spacing.xs, paddingTop: spacing.md},
    line: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md},
    track: {flex: 1},
    thumb: {width: spacing.xl, height: spacing.xl},
    step: {backgroundColor: colors.sunken},
}));
