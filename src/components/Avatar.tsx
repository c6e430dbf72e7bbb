import type {ReactElement} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {initialsOf} from '../entities/initials';
import {useDevice} from '../hooks/useScreenContext';
import {radii} from '../styles/theme';
import Emblem from './Emblem';
import Text from './Text';

interface Props {
    person: {id: string; displayName: string | null; photoUrl: string | null};
    size?: number;
    /** For a group, so that it is not taken for a person. */
    square?: boolean;
    /** A photo that was picked, and is not saved yet. */
    previewUri?: string;
}

// Dark enough for white initials, in both themes.
const TINTS = ['#B4451F', '#96600B', '#9D3B63', '#6B4FA8', '#2A6A9B', '#1D6F75', '#7A5442', '#A8323E'];

// @rneui's Avatar needs StyleSheet.absoluteFillObject, which React Native no longer has.
export default function Avatar({person, size = 40, square, previewUri}: Props): ReactElement {
    const {serverUrl} = useDevice().settings;
    const uri = previewUri ?? (person.photoUrl && serverUrl + person.photoUrl);
    if (!uri && !person.displayName?.trim()) {
        return <Emblem icon="user" size={size} />;
    }
    const backgroundColor = TINTS[parseInt(person.id.slice(-2), 16) % TINTS.length];
    return (
        <View
            aria-hidden
            style={[styles.circle, square && styles.square, {width: size, height: size, backgroundColor}]}>
            <Text allowFontScaling={false} style={[styles.initials, {fontSize: size * 0.4, lineHeight: size * 0.5}]}>
                {initialsOf(person.displayName ?? '')}
            </Text>
            {!!uri && <Image source={{uri}} style={StyleSheet.absoluteFill} />}
        </View>
    );
}

const styles = StyleSheet.create({
    circle: {borderRadius: radii.round, alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
    square: {borderRadius: radii.control},
    initials: {color: '#FFFFFF', fontWeight: '700'},
});
