import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Logo from '../../../../assets/svg/logo.svg';
import Inset from '../../../components/Inset';
import Text from '../../../components/Text';
import {spacing} from '../../../styles/theme';

export default function Brand(): ReactElement {
    return (
        <Inset style={styles.brand}>
            <Logo aria-hidden width={72} height={72} />
            <Text role="heading" variant="display" style={styles.name}>
                Noshnod
            </Text>
            <Text color="muted" centered>
                {'Swipe restaurants together.\nEat where everyone says yes.'}
            </Text>
        </Inset>
    );
}

const styles = StyleSheet.create({
    brand: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: spacing.xs,
        paddingVertical: spacing.lg,
    },
    name: {marginTop: spacing.sm},
});
