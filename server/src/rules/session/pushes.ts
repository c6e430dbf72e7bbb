import type {Notice} from './notices';

const PREVIEW_LENGTH = 200;

export interface Recipient {
    id: string;
    blockedIds: string[];
}

export interface PushNames {
    groupName: string;
    people: Record<string, string>;
    places: Record<string, string>;
}

interface Push {
    kind: Notice['kind'];
    title: string;
    body: string;
}

function preview(text: string): string {
    const characters = Array.from(text);
    return characters.length > PREVIEW_LENGTH ? `${characters.slice(0, PREVIEW_LENGTH).join('')}…` : text;
}

function isFor({id, blockedIds}: Recipient, notice: Notice): boolean {
    // A match or a decision is the group's and names nobody, so a block does not hold it back.
    const isPersonal = notice.kind === 'chat' || notice.kind === 'session';
    return (
        notice.actorId !== id &&
        !(isPersonal && blockedIds.includes(notice.actorId)) &&
        (notice.kind !== 'session' || notice.userIds.includes(id))
    );
}

/** What one person is told of one commit. Matches that formed together share a push. */
export function pushesFor(
    recipient: Recipient,
    notices: readonly Notice[],
    {groupName, people, places}: PushNames,
): Push[] {
    const pushes: Push[] = [];
    const matched = [];
    for (const notice of notices.filter(other => isFor(recipient, other))) {
        const {kind} = notice;
        const actor = people[notice.actorId];
        if (kind === 'match') {
            matched.push(places[notice.restaurantId]);
        } else if (kind === 'chat') {
            pushes.push({kind, title: `${actor} in ${groupName}`, body: notice.text});
        } else if (kind === 'decision') {
            pushes.push({
                kind,
                title: `${groupName} has decided`,
                body: `You're going to ${places[notice.restaurantId]}`,
            });
        } else {
            pushes.push({
                kind,
                title: groupName,
                body: `${actor} ${notice.isStart ? 'started a' : 'added you to the'} session. Where shall we eat?`,
            });
        }
    }
    if (matched.length > 0) {
        const headline = matched.length === 1 ? "It's a match" : `${matched.length} new matches`;
        pushes.push({
            kind: 'match',
            title: `${headline} in ${groupName}`,
            body: `Everyone likes ${matched.join(', ')}`,
        });
    }
    return pushes.map(push => ({...push, body: preview(push.body)}));
}
