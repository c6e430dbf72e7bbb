import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import CuisineArt from '../../../components/CuisineArt';
import {radii, RAISED_SHADOW, spacing} from '../../../styles/theme';

const CUISINES = {left: 'sushi', middle: 'pizza', right: 'taco'};

/** A glimpse of the deck, for someone who has never seen one. */
export default function CardFan(): ReactElement {
    const drawCard = (position: keyof typeof CUISINES): ReactElement => (
        <View style={[styles.card, styles[position]]}>
            <CuisineArt place={{id: position, kind: 'restaurant', cuisine: [CUISINES[position]]}} size={84} />
        </View>
    );
    return (
        <View style={styles.fan}>
            {drawCard('left')}
            {drawCard('middle')}
            {drawCard('right')}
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
