import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Logo from '../../../assets/svg/logo.svg';
import Screen from '../../components/shell/Screen';

/** Continues the system's launch screen while the stored account is read. */
export default function AuthBoot(): ReactElement {
    return (
        <Screen>
            <View
                accessible
                role="img"
                aria-label="Noshnod is starting"
                style={[StyleSheet.absoluteFill, styles.center]}>
                <Logo width={96} height={96} />
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    center: {alignItems: 'center', justifyContent: 'center'},
});
