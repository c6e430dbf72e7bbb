import type {ReactElement} from 'react';
import {StyleSheet, View, type ViewStyle} from 'react-native';
import CuisineArt from '../../../components/places/CuisineArt';
import {radii, RAISED_SHADOW, spacing} from '../../../styles/theme';

/** A glimpse of the deck, for someone who has never seen one. */
export default function CardFan(): ReactElement {
    const drawCard = (cuisine: string, position: ViewStyle): ReactElement => (
        <View style={[styles.card, position]}>
            <CuisineArt place={{id: cuisine, kind: 'restaurant', cuisine: [cuisine]}} size={84} />
        </View>
    );
    return (
        <View style={styles.fan}>
            {drawCard('sushi', styles.left)}
            {drawCard('pizza', styles.middle)}
            {drawCard('taco', styles.right)}
        </View>
    );
}

const styles = StyleSheet.create({
    fan: {flexDirection: 'row', justifyContent: 'center', paddingTop: spacing.sm, paddingBottom: spacing.xxl},
    card: {borderRadius: radii.control, boxShadow: RAISED_SHADOW},
    left: {transform: [{translateY: spacing.md}, {rotate: '-12deg'}]},
    middle: {marginHorizontal: -spacing.sm, zIndex: 1},
    right: {transform: [{translateY: spacing.md}, {rotate: '12deg'}]},
});
