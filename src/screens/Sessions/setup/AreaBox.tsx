import {makeStyles} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import Text from '../../../components/Text';
import {useAnnouncement} from '../../../hooks/useAnnouncement';
import {radii, spacing} from '../../../styles/theme';

interface Props {
    leading: ReactNode;
    text: string;
    action?: ReactNode;
}

/** Where the session will be, or that the phone is still finding out. */
export default function AreaBox({leading, text, action}: Props): ReactElement {
    const styles = useStyles();
    useAnnouncement(text);
    return (
        <View style={styles.box}>
            {leading}
            <Text variant="heading" style={styles.text}>
                {text}
            </Text>
            {action}
        </View>
    );
}

const useStyles = makeStyles(({colors}) => ({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        minHeight: 60,
        paddingLeft: spacing.lg,
        paddingRight: spacing.xs,
        borderRadius: radii.box,
        backgroundColor: colors.primarySoft,
    },
    text: {flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.sm},
}));
