import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {radii, TOUCH_TARGET, type ColorName} from '../styles/theme';
import Icon, {type IconName} from './Icon';
import Touchable from './Touchable';

interface Props {
    icon: IconName;
    label: string;
    onPress(): void;
    color?: ColorName;
    size?: number;
    disabled?: boolean;
    style?: StyleProp<ViewStyle>;
}

export default function IconButton({icon, label, onPress, color, size, disabled, style}: Props): ReactElement {
    return (
        <Touchable aria-label={label} onPress={() => onPress()} disabled={disabled} style={[styles.button, style]}>
            <Icon name={icon} color={color} size={size} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        borderRadius: radii.round,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
