import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';

interface Props {
    onShowMatches(): void;
}

/** The deck of a session that has ended. */
export default function Closed({onShowMatches}: Props): ReactElement {
    return (
        <ScrollView contentContainerStyle={styles.content}>
            <EmptyState
                icon="flag-checkered"
                title="Swiping is over"
                message="For the next meal, start a new session from the group.">
                <Button title="See matches" onPress={onShowMatches} />
            </EmptyState>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    content: {flexGrow: 1, justifyContent: 'center'},
});
