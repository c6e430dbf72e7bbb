/** Notices a server that falls silent without saying goodbye. */
export default class RollCall {
    private readonly deadlines = new Map<string, NodeJS.Timeout>();

    constructor(
        private readonly longestSilenceMs: number,
        private readonly onVanished: () => void,
    ) {}

    knows(serverId: string): boolean {
        return this.deadlines.has(serverId);
    }

    markPresent(serverId: string): void {
        this.excuse(serverId);
        const deadline = setTimeout(() => {
            this.excuse(serverId);
            this.onVanished();
        }, this.longestSilenceMs);
        this.deadlines.set(serverId, deadline);
    }

    excuse(serverId: string): void {
        clearTimeout(this.deadlines.get(serverId));
        this.deadlines.delete(serverId);
    }

    close(): void {
        this.deadlines.forEach(clearTimeout);
    }
}
