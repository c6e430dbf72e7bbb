import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import QRCode from 'react-qr-code';
import Text from '../../../components/Text';
import {radii, spacing} from '../../../styles/theme';

interface Props {
    link: string;
}

/** Black on white in both themes, since not every camera reads the inverse. */
export default function InviteQrCode({link}: Props): ReactElement {
    return (
        <View style={styles.column}>
            <View accessible role="img" aria-label="QR code of the invitation" style={styles.frame}>
                <QRCode value={link} size={160} level="M" />
            </View>
            <Text variant="caption" color="muted" centered>
                Scan it with a phone's camera to join.
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    column: {alignItems: 'center', gap: spacing.sm},
    // The padding is the blank margin that a scanner needs.
    frame: {padding: 24, borderRadius: radii.control, backgroundColor: '#FFFFFF'},
});
