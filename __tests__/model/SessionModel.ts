/** What one session should hold, worked out in the plainest way and with none of the product's code. */
export default class SessionModel {
    status = 'active';
    participantIds = [];
    droppedIds = new Set();
    /** Those that stand, oldest first. They outlast their owner's leaving. */
    swipes = [];
    undoableIds = new Map();
    hiddenOnEntry = new Map();
    messages = [];
    decidedId = undefined;

    /** `hidden` maps each user to the set of places that they have hidden, in any session. */
    constructor(id, hostId, cardIds, hidden) {
        Object.assign(this, {id, hostId, cardIds, hidden});
    }

    get matchIds() {
        const countedIds = this.participantIds.filter(id => !this.droppedIds.has(id));
        const isLikedByAll = cardId => countedIds.every(id => this.swipeOn(cardId, id)?.decision === 'like');
        return countedIds.length > 0 ? this.cardIds.filter(isLikedByAll) : [];
    }

    swipeOn(cardId, userId) {
        return this.swipes.find(swipe => swipe.restaurantId === cardId && swipe.userId === userId);
    }

    add(userId) {
        if (!this.participantIds.includes(userId)) {
            this.participantIds.push(userId);
            this.hiddenOnEntry.set(
                userId,
                [...this.hidden.get(userId)].filter(cardId => !this.swipeOn(cardId, userId)),
            );
        }
    }

    remove(userId) {
        if (this.status === 'active') {
            this.participantIds = this.participantIds.filter(id => id !== userId);
            this.droppedIds.delete(userId);
            this.hostId = this.hostId === userId ? this.participantIds[0] : this.hostId;
            this.status = this.participantIds.length > 0 ? 'active' : 'ended';
        }
    }

    /** Tells whether the operation took effect. */
    apply(userId, operation) {
        if (this.status !== 'active' || !this.participantIds.includes(userId)) {
            return false;
        }
        if (operation.type === 'chat.send') {
            this.messages.push(operation.text);
            return true;
        }
        return operation.type === 'swipe' ? this.swipe(userId, operation) : this.undo(userId, operation.swipeClientId);
    }

    swipe(userId, swipe) {
        if (!this.deckOf(userId).includes(swipe.restaurantId)) {
            return false;
        }
        this.swipes.push({...swipe, userId});
        this.undoableIds.set(userId, swipe.clientId);
        if (swipe.hide) {
            this.hidden.get(userId).add(swipe.restaurantId);
        }
        return true;
    }

    undo(userId, clientId) {
        if (this.undoableIds.get(userId) !== clientId) {
            return false;
        }
        const undone = this.swipes.find(swipe => swipe.clientId === clientId);
        this.swipes = this.swipes.filter(swipe => swipe !== undone);
        this.undoableIds.delete(userId);
        if (undone.hide) {
            this.hidden.get(userId).delete(undone.restaurantId);
        }
        return true;
    }

    deckOf(userId) {
        return this.cardIds.filter(id => !this.swipeOn(id, userId) && !this.hiddenOnEntry.get(userId).includes(id));
    }

    /** The parts of a participant's view that the model knows. */
    viewOf(userId) {
        return {
            session: {
                status: this.status,
                hostId: this.hostId,
                decision: this.decidedId ? {restaurantId: this.decidedId} : null,
            },
            participants: this.participantIds.map(id => ({userId: id, dropped: this.droppedIds.has(id)})),
            cards: this.deckOf(userId).map(id => ({id})),
            swipes: this.swipes.filter(swipe => swipe.userId === userId).map(({clientId}) => ({clientId})),
            undoableClientId: this.undoableIds.get(userId) ?? null,
            matches: this.matchIds.map(restaurantId => ({restaurantId})),
            messages: this.messages.map(text => ({text})),
        };
    }
}
