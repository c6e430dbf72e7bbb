import {FontAwesome5} from '@react-native-vector-icons/fontawesome5/static';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {countOf} from '../../entities/wording';
import {useColors} from '../../hooks/useColors';
import {spacing, TOUCH_TARGET} from '../../styles/theme';
import Touchable from '../Touchable';

interface Props {
    stars: number | null;
    /** What is rated, for screen readers: "Your rating of Thai Garden". */
    label: string;
    /** Without it, the stars are only shown. */
    onChange?(stars: number): void;
}

const SCALE = [1, 2, 3, 4, 5];

export default function StarRating({stars, label, onChange}: Props): ReactElement {
    const {primary, outline} = useColors();
    const drawStar = (value: number, size: number): ReactElement =>
        value <= (stars ?? 0) ? (
            <FontAwesome5 key={value} aria-hidden iconStyle="solid" name="star" size={size} color={primary} />
        ) : (
            <FontAwesome5 key={value} aria-hidden iconStyle="regular" name="star" size={size} color={outline} />
        );

    if (!onChange) {
        return (
            <View
                accessible
                role="img"
                aria-label={`${label}: ${stars ? countOf(stars, 'star') : 'none'}`}
                style={[styles.row, styles.shown]}>
                {SCALE.map(value => drawStar(value, 18))}
            </View>
        );
    }
    return (
        <View role="radiogroup" aria-label={label} style={styles.row}>
            {SCALE.map(value => (
                <Touchable
                    key={value}
                    role="radio"
                    aria-label={countOf(value, 'star')}
                    // A phone's screen reader skips the group, and its label with it.
                    accessibilityHint={label}
                    aria-checked={value === stars}
                    onPress={() => onChange(value)}
                    style={styles.target}>
                    {drawStar(value, 26)}
                </Touchable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {flexDirection: 'row'},
    shown: {gap: spacing.xs},
    target: {width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center'},
});
