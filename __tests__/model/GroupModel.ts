import SessionModel from './SessionModel';

/** One group and its sessions. */
export default class GroupModel {
    sessions = [];

    /** `memberIds` are longest-standing first, so the first is the owner. */
    constructor(userIds, memberIds) {
        this.hidden = new Map(userIds.map(id => [id, new Set()]));
        this.memberIds = memberIds;
    }

    get latest() {
        return this.sessions.at(-1);
    }

    start(sessionId, hostId, cardIds) {
        this.sessions.push(new SessionModel(sessionId, hostId, cardIds, this.hidden));
        this.memberIds.forEach(id => this.latest.add(id));
    }

    join(userId) {
        this.memberIds = [...new Set([...this.memberIds, userId])];
    }

    leave(userId) {
        this.memberIds = this.memberIds.filter(id => id !== userId);
        this.latest.remove(userId);
    }

    apply(userId, operation) {
        return this.sessions.find(({id}) => id === operation.sessionId).apply(userId, operation);
    }

    maySee(userId, session) {
        return this.memberIds.includes(userId) && session.participantIds.includes(userId);
    }
}
