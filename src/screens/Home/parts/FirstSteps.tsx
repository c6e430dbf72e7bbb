import type {ReactElement} from 'react';
import EmptyState from '../../../components/EmptyState';
import ListRow from '../../../components/ListRow';
import SectionTitle from '../../../components/SectionTitle';
import CardFan from './CardFan';

export default function FirstSteps(): ReactElement {
    return (
        <>
            <EmptyState icon={<CardFan />} title="No groups yet. Create one or join with a code." />
            <SectionTitle>How it works</SectionTitle>
            <ListRow icon="user-plus" title="Gather your people" subtitle="A group lasts from one meal to the next." />
            <ListRow icon="hand-pointer" title="Swipe nearby places" subtitle="Everyone goes at their own pace." />
            <ListRow
                icon="utensils"
                title="Eat where you all agree"
                subtitle="A place that everyone likes is a match."
            />
        </>
    );
}
