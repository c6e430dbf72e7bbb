import type {Person, Relation, RouteReply} from '@noshnod/contract';

type Friendships = RouteReply<'listFriends'>;

export interface FriendSection {
    key: Relation;
    title: string;
    data: Person[];
}

/** What waits for the user comes first. Empty sections are left out. */
export function friendSections({incoming, friends, outgoing}: Friendships): FriendSection[] {
    const sections: FriendSection[] = [
        {key: 'incoming', title: 'Requests', data: incoming},
        {key: 'friend', title: 'Your friends', data: friends},
        {key: 'outgoing', title: 'Sent', data: outgoing},
    ];
    return sections.filter(({data}) => data.length > 0);
}

export function relationTo(friendships: Friendships, personId: string): Relation {
    return friendSections(friendships).find(({data}) => data.some(({id}) => id === personId))?.key ?? 'none';
}
