/** The most that one account can hold or be sent, so that no list grows without bound. */
export const caps = {
    signIns: 50,
    groups: 100,
    /** Friends, together with the requests that the account has sent and not taken back. */
    friends: 500,
    incomingRequests: 100,
    invitations: 50,
    blocks: 1000,
    searchResults: 20,
} as const;
