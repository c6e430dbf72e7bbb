import {makeStyles} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useScreenContext} from '../../hooks/useScreenContext';
import OfflineBanner from './OfflineBanner';

interface Props {
    children: ReactNode;
}

/** Every screen's outermost view: the background, the safe area and the offline banner. */
export default function Screen({children}: Props): ReactElement {
    const styles = useStyles();
    const {scope} = useScreenContext();
    return (
        <SafeAreaView style={styles.screen}>
            {scope && <OfflineBanner />}
            {children}
        </SafeAreaView>
    );
}

const useStyles = makeStyles(({colors}) => ({
    screen: {flex: 1, backgroundColor: colors.background},
}));
