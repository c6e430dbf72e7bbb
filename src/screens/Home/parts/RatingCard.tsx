import type {RatingPrompt} from '@noshnod/contract';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import IconButton from '../../../components/IconButton';
import Panel from '../../../components/Panel';
import PanelHeader from '../../../components/PanelHeader';
import CuisineArt from '../../../components/places/CuisineArt';
import StarRating from '../../../components/places/StarRating';
import {describeCompany} from '../../../entities/groups/sessionSummaries';
import {useApiAction} from '../../../hooks/useApi';
import {useApp} from '../../../hooks/useScreenContext';
import {spacing} from '../../../styles/theme';

interface Props {
    prompt: RatingPrompt;
    onDismiss(): void;
}

export default function RatingCard({prompt: {restaurant, groupName}, onDismiss}: Props): ReactElement {
    const {toasts} = useApp();
    const rating = useApiAction('rate', "Couldn't save your rating", {
        onSuccess: () => toasts.show({tone: 'info', title: 'Thanks for rating', body: 'You can change it in History.'}),
    });
    return (
        <Panel>
            <PanelHeader
                leading={<CuisineArt place={restaurant} size={48} />}
                title={`How was ${restaurant.name}?`}
                subtitle={describeCompany(groupName, restaurant)}
                trailing={<IconButton icon="times" label="Dismiss" onPress={onDismiss} style={styles.dismiss} />}
            />
            <View style={styles.stars}>
                <StarRating
                    label={`Your rating of ${restaurant.name}`}
                    stars={rating.isPending || rating.isSuccess ? rating.variables.stars : null}
                    onChange={stars => rating.mutate({restaurantId: restaurant.id, stars})}
                />
            </View>
        </Panel>
    );
}

// Both controls are mostly touch area, which would double the panel's padding.
const styles = StyleSheet.create({
    dismiss: {marginHorizontal: -spacing.md},
    stars: {alignItems: 'center', marginVertical: -spacing.xs},
});
