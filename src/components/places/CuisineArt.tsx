import {useTheme} from '@rneui/themed';
import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Backdrop from '../../../assets/svg/backdrop.svg';
import Halo from '../../../assets/svg/halo.svg';
import {dishOf, pickFor, type Illustrated} from '../../entities/places/dishes';
import {placeGlow, placeTints} from '../../styles/placeTints';
import {radii} from '../../styles/theme';
import {dishDrawings} from './dishDrawings';

interface Props {
    place: Illustrated;
    /** The side of a thumbnail. Without it, the picture fills its parent. */
    size?: number;
}

/** What stands in for a photograph of a place. */
export default memo(function CuisineArt({place, size}: Props): ReactElement {
    const {mode} = useTheme().theme;
    const tint = pickFor(place.id, placeTints);
    const ground = {backgroundColor: tint[mode]};
    const Drawing = dishDrawings[dishOf(place)];
    const drawing = <Drawing width="100%" height="100%" color={tint.crockery} />;
    if (size) {
        return (
            <View aria-hidden style={[styles.thumbnail, ground, {width: size, height: size, padding: size / 12}]}>
                {drawing}
            </View>
        );
    }
    return (
        <View aria-hidden style={[StyleSheet.absoluteFill, ground]}>
            <Backdrop width="100%" height="100%" preserveAspectRatio="xMidYMid slice" color={placeGlow[mode]} />
            <View style={styles.halo}>
                <Halo width="100%" height="100%" color={placeGlow[mode]} />
            </View>
            <View style={styles.drawing}>{drawing}</View>
        </View>
    );
});

const styles = StyleSheet.create({
    thumbnail: {borderRadius: radii.control},
    halo: {position: 'absolute', top: '3%', bottom: '3%', left: '7%', right: '7%'},
    drawing: {position: 'absolute', top: '9%', bottom: '9%', left: '13%', right: '13%'},
});
