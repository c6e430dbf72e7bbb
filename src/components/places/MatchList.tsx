import type {Recap, Restaurant} from '@noshnod/contract';
import {useState, type ReactElement, type ReactNode} from 'react';
import Button from '../Button';
import Inset from '../Inset';
import SectionTitle from '../SectionTitle';
import MatchRow from './MatchRow';

interface Props {
    outcome: Pick<Recap, 'decision' | 'matches' | 'nearMatches' | 'countedParticipants'>;
    /** Shown in place of the matches while there is neither a match nor a decision. */
    whenEmpty: ReactNode;
    onOpen(place: Restaurant): void;
    /** Puts "Go here" beside every place but the decision. */
    onChoose?(place: Restaurant): void;
    renderUnderMatch?(place: Restaurant): ReactNode;
}

const FIRST_NEAR_MATCHES = 8;

/** A session's decision, matches and near-matches, with each place listed once. It goes inside a scroll view. */
export default function MatchList({outcome, whenEmpty, onOpen, onChoose, renderUnderMatch}: Props): ReactElement {
    const {decision, matches, nearMatches, countedParticipants} = outcome;
    const [isExpanded, setIsExpanded] = useState(false);
    const isUndecided = (place: Restaurant): boolean => place.id !== decision?.id;
    const nearPlaces = nearMatches.map(near => near.restaurant).filter(isUndecided);
    const shownNearPlaces = isExpanded ? nearPlaces : nearPlaces.slice(0, FIRST_NEAR_MATCHES);
    const foldedCount = nearPlaces.length - shownNearPlaces.length;

    const renderRow = (place: Restaurant): ReactElement => {
        const likes = nearMatches.find(near => near.restaurant.id === place.id)?.likes;
        const underMatch = matches.some(match => match.id === place.id) && renderUnderMatch?.(place);
        return (
            <MatchRow
                key={place.id}
                place={place}
                remark={likes ? `Liked by ${likes} of ${countedParticipants}` : null}
                onOpen={onOpen}
                onChoose={isUndecided(place) ? onChoose : undefined}
                below={underMatch}
            />
        );
    };
    const renderSection = (title: string, places: Restaurant[]): ReactNode =>
        places.length > 0 && (
            <>
                <SectionTitle>{title}</SectionTitle>
                {places.map(renderRow)}
            </>
        );

    return (
        <>
            {decision ? renderSection('The decision', [decision]) : matches.length === 0 && whenEmpty}
            {renderSection('Liked by everyone', matches.filter(isUndecided))}
            {renderSection('Near-matches', shownNearPlaces)}
            {foldedCount > 0 && (
                <Inset>
                    <Button variant="plain" title={`Show ${foldedCount} more`} onPress={() => setIsExpanded(true)} />
                </Inset>
            )}
        </>
    );
}
