import type {Restaurant} from '@noshnod/contract';
import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import Inset from '../../../components/Inset';
import PlaceButtons from '../../../components/places/PlaceButtons';
import PlaceCard from '../../../components/places/PlaceCard';
import {spacing} from '../../../styles/theme';

interface Props {
    place: Restaurant;
    plannedAt?: string | null;
}

export default memo(function Header({place, plannedAt}: Props): ReactElement {
    return (
        <Inset style={styles.header}>
            <PlaceCard place={place} plannedAt={plannedAt} minPictureHeight={180} />
            <PlaceButtons place={place} offered={['directions', 'call', 'website', 'menu']} />
        </Inset>
    );
});

const styles = StyleSheet.create({
    header: {gap: spacing.lg},
});
