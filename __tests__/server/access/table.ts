const ok = 'ok';
const AUTH = 'unauthorized';
const NONE = 'not_found';
const DENY = 'forbidden';
const CODE = 'code_not_found';
const OVER = 'session_ended';

/** What each role gets from every route and client frame, about the group and its active session. */
// prettier-ignore
export const ACCESS = {
    //                    signed  stran- re-    out-   partic- owner  host
    //                    out     ger    moved  sider  ipant
    getHealth:           [ok,     ok,    ok,    ok,    ok,     ok,    ok],
    getConfig:           [ok,     ok,    ok,    ok,    ok,     ok,    ok],
    register:            [ok,     ok,    ok,    ok,    ok,     ok,    ok],
    login:               [ok,     ok,    ok,    ok,    ok,     ok,    ok],
    socialLogin:         [ok,     ok,    ok,    ok,    ok,     ok,    ok],
    refresh:             [ok,     ok,    ok,    ok,    ok,     ok,    ok],
    logout:              [ok,     ok,    ok,    ok,    ok,     ok,    ok],
    resetPassword:       [ok,     ok,    ok,    ok,    ok,     ok,    ok],
    getMe:               [AUTH,   ok,    ok,    ok,    ok,     ok,    ok],
    updateMe:            [AUTH,   ok,    ok,    ok,    ok,     ok,    ok],
    deleteMe:            [AUTH,   ok,    ok,    ok,    ok,     ok,    ok],
    setPhoto:            [AUTH,   ok,    ok,    ok,    ok,     ok,    ok],
    removePhoto:         [AUTH,   ok,    ok,    ok,    ok,     ok,    ok],
    changePassword:      [AUTH,   ok,    ok,    ok,    ok,     ok,    ok],
    registerDevice:      [AUTH,   ok,    ok,    ok,    ok,     ok,    ok],

    searchUsers:         [AUTH,   ok,    ok,    ok,    ok,     ok,    ok],
    listFriends:         [AUTH,   ok,    ok,    ok,    ok,     ok,    ok],
    requestFriend:       [AUTH,   ok,    ok,    ok,    ok,     ok,    ok],
    answerFriendRequest: [AUTH,   ok,    ok,    ok,    ok,     ok,    ok],
    removeFriend:        [AUTH,   ok,    ok,    ok,    ok,     ok,    ok],
    listBlocks:          [AUTH,   ok,    ok,    ok,    ok,     ok,    ok],
    block:               [AUTH,   ok,    ok,    ok,    ok,     ok,    ok],
    unblock:             [AUTH,   ok,    ok,    ok,    ok,     ok,    ok],
    report:              [AUTH,   ok,    ok,    ok,    ok,     ok,    ok],

    listGroups:          [AUTH,   ok,    ok,    ok,    ok,     ok,    ok],
    createGroup:         [AUTH,   ok,    ok,    ok,    ok,     ok,    ok],
    joinGroup:           [AUTH,   ok,    CODE,  ok,    ok,     ok,    ok],
    renameGroup:         [AUTH,   NONE,  NONE,  DENY,  DENY,   ok,    DENY],
    regenerateCode:      [AUTH,   NONE,  NONE,  DENY,  DENY,   ok,    DENY],
    leaveGroup:          [AUTH,   NONE,  NONE,  ok,    ok,     ok,    ok],
    removeMember:        [AUTH,   NONE,  NONE,  DENY,  DENY,   ok,    DENY],
    inviteFriends:       [AUTH,   NONE,  NONE,  ok,    ok,     ok,    ok],
    listInvitations:     [AUTH,   ok,    ok,    ok,    ok,     ok,    ok],
    declineInvitation:   [AUTH,   ok,    ok,    ok,    ok,     ok,    ok],

    searchAreas:         [AUTH,   ok,    ok,    ok,    ok,     ok,    ok],
    labelLocation:       [AUTH,   ok,    ok,    ok,    ok,     ok,    ok],
    previewDeck:         [AUTH,   NONE,  NONE,  ok,    ok,     ok,    ok],
    searchRestaurants:   [AUTH,   ok,    ok,    ok,    ok,     ok,    ok],

    // In place of the active session.
    startSession:        [AUTH,   NONE,  NONE,  NONE,  DENY,   DENY,  ok],
    editSession:         [AUTH,   NONE,  NONE,  NONE,  DENY,   DENY,  ok],
    endSession:          [AUTH,   NONE,  NONE,  NONE,  DENY,   DENY,  ok],
    askToJoin:           [AUTH,   NONE,  NONE,  ok,    ok,     ok,    ok],
    addParticipants:     [AUTH,   NONE,  NONE,  NONE,  DENY,   DENY,  ok],
    dropParticipants:    [AUTH,   NONE,  NONE,  NONE,  DENY,   DENY,  ok],
    countAgain:          [AUTH,   NONE,  NONE,  NONE,  DENY,   DENY,  ok],
    takeOver:            [AUTH,   NONE,  NONE,  NONE,  DENY,   DENY,  ok],
    decide:              [AUTH,   NONE,  NONE,  NONE,  DENY,   DENY,  ok],
    drawDecision:        [AUTH,   NONE,  NONE,  NONE,  DENY,   DENY,  ok],
    listMessages:        [AUTH,   NONE,  NONE,  NONE,  ok,     ok,    ok],

    listPastSessions:    [AUTH,   NONE,  NONE,  ok,    ok,     ok,    ok],
    getRecap:            [AUTH,   NONE,  NONE,  ok,    ok,     ok,    ok],
    listRatings:         [AUTH,   ok,    ok,    ok,    ok,     ok,    ok],
    rate:                [AUTH,   DENY,  DENY,  DENY,  ok,     ok,    ok],
    listHidden:          [AUTH,   ok,    ok,    ok,    ok,     ok,    ok],
    restoreHidden:       [AUTH,   ok,    ok,    ok,    ok,     ok,    ok],

    hello:               [AUTH,   ok,    ok,    ok,    ok,     ok,    ok],
    subscribe:           [AUTH,   NONE,  NONE,  NONE,  ok,     ok,    ok],
    unsubscribe:         [AUTH,   ok,    ok,    ok,    ok,     ok,    ok],
    swipe:               [AUTH,   NONE,  NONE,  NONE,  ok,     ok,    ok],
    undo:                [AUTH,   NONE,  NONE,  NONE,  ok,     ok,    ok],
    'chat.send':         [AUTH,   NONE,  NONE,  NONE,  ok,     ok,    ok],
};

/** The same for all that names a session, about an ended one. It still lists the removed member as a participant. */
// prettier-ignore
export const ACCESS_ONCE_ENDED = {
    //                    signed  stran- re-    out-   partic- owner  host
    //                    out     ger    moved  sider  ipant
    editSession:         [AUTH,   NONE,  OVER,  NONE,  OVER,   OVER,  OVER],
    endSession:          [AUTH,   NONE,  OVER,  NONE,  OVER,   OVER,  OVER],
    askToJoin:           [AUTH,   NONE,  NONE,  OVER,  OVER,   OVER,  OVER],
    addParticipants:     [AUTH,   NONE,  NONE,  NONE,  OVER,   OVER,  OVER],
    dropParticipants:    [AUTH,   NONE,  OVER,  NONE,  OVER,   OVER,  OVER],
    countAgain:          [AUTH,   NONE,  OVER,  NONE,  OVER,   OVER,  OVER],
    takeOver:            [AUTH,   NONE,  OVER,  NONE,  OVER,   OVER,  OVER],
    decide:              [AUTH,   NONE,  OVER,  NONE,  OVER,   OVER,  OVER],
    drawDecision:        [AUTH,   NONE,  OVER,  NONE,  OVER,   OVER,  OVER],
    listMessages:        [AUTH,   NONE,  NONE,  NONE,  ok,     ok,    ok],
    getRecap:            [AUTH,   NONE,  NONE,  ok,    ok,     ok,    ok],
    subscribe:           [AUTH,   NONE,  NONE,  NONE,  ok,     ok,    ok],
    unsubscribe:         [AUTH,   ok,    ok,    ok,    ok,     ok,    ok],
    swipe:               [AUTH,   NONE,  OVER,  NONE,  OVER,   OVER,  OVER],
    undo:                [AUTH,   NONE,  OVER,  NONE,  OVER,   OVER,  OVER],
    'chat.send':         [AUTH,   NONE,  OVER,  NONE,  OVER,   OVER,  OVER],
};
