import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Text from '../../../components/Text';
import Touchable from '../../../components/Touchable';
import {useHandOff} from '../../../hooks/useHandOff';
import {useDevice} from '../../../hooks/useScreenContext';
import {spacing, TOUCH_TARGET} from '../../../styles/theme';

const PAGES = {Terms: '/terms', Privacy: '/privacy'};

export default function SmallPrint(): ReactElement {
    const {info, settings} = useDevice();
    const {openLink} = useHandOff();
    return (
        <View style={styles.smallPrint}>
            <Text variant="caption" color="muted" centered>
                By continuing, you accept the terms.
            </Text>
            <View style={styles.line}>
                {Object.entries(PAGES).map(([title, path]) => (
                    <Touchable
                        key={path}
                        role="link"
                        onPress={() => openLink(settings.serverUrl + path)}
                        style={styles.link}>
                        <Text variant="caption" color="muted" style={styles.underlined}>
                            {title}
                        </Text>
                    </Touchable>
                ))}
                <Text variant="caption" color="muted">
                    Version {info.appVersion}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    smallPrint: {flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.lg, paddingTop: spacing.lg},
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'center',
        columnGap: spacing.lg,
    },
    link: {minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center'},
    underlined: {textDecorationLine: 'underline'},
});
