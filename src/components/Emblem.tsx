import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../hooks/useColors';
import {radii, type ColorName} from '../styles/theme';
import Icon, {type IconName} from './Icon';

interface Props {
    icon: IconName;
    size: number;
    fill?: ColorName;
}

/** An icon on a disc. */
export default function Emblem({icon, size, fill = 'primarySoft'}: Props): ReactElement {
    const backgroundColor = useColors()[fill];
    return (
        <View style={[styles.disc, {width: size, height: size, backgroundColor}]}>
            <Icon name={icon} size={size * 0.4} color="primary" />
        </View>
    );
}

const styles = StyleSheet.create({
    disc: {alignSelf: 'center', alignItems: 'center', justifyContent: 'center', borderRadius: radii.round},
});
