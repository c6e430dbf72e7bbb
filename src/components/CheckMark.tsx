import {makeStyles} from '@rneui/themed';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {radii} from '../styles/theme';
import Icon from './Icon';

interface Props {
    isChecked: boolean;
}

/** Decoration only: whatever holds it carries the role and the state. */
export default function CheckMark({isChecked}: Props): ReactElement {
    const styles = useStyles();
    return (
        <View style={[styles.ring, isChecked && styles.checked]}>
            {isChecked && <Icon name="check" size={12} color="onFill" />}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    ring: {
        width: 24,
        height: 24,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 1.5,
        borderRadius: radii.round,
        borderColor: colors.outline,
    },
    checked: {borderColor: colors.primary, backgroundColor: colors.primary},
}));
