import {limits, type Group, type SessionSummary} from '@noshnod/contract';
import {listOf} from '../wording';

export function activeSessionOf({latestSession}: Group): SessionSummary | null {
    return latestSession?.status === 'active' ? latestSession : null;
}

export function seatsLeft({members}: Group): number {
    return limits.groupMembers - members.length;
}

export function memberName({members}: Group, userId: string): string {
    return members.find(({id}) => id === userId)?.displayName ?? 'Someone';
}

/** "Just you so far", "You and Ben", "You, Ben and 3 more". */
export function describeMembers({members}: Group, userId: string): string {
    const others = members.filter(({id}) => id !== userId).map(member => member.displayName);
    return others.length > 0 ? listOf(['You', ...others]) : 'Just you so far';
}

/** What follows if this user leaves. */
export function describeLeaving(group: Group, userId: string): string {
    const heir = group.members.find(({id}) => id !== userId);
    if (!heir) {
        return "You're its last member, so the group and its history will be deleted.";
    }
    const isInSession = activeSessionOf(group)?.participantIds.includes(userId);
    const loss = `You'll ${isInSession ? 'leave its active session and ' : ''}lose access to its history.`;
    return group.ownerId === userId ? `${loss} ${heir.displayName} will become the owner.` : loss;
}

/** The link comes last, where chat apps look for a preview. The whole text can be pasted into Join. */
export function invitationText({name, inviteCode}: Group, link: string): string {
    return `Join “${name}” on Noshnod, and let's pick where to eat. The code is ${inviteCode}.\n${link}`;
}
