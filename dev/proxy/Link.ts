import type {Socket} from 'node:net';

export type Direction = 'request' | 'reply';

/** One connection through a proxy. */
export default class Link {
    lastRequest: Buffer = Buffer.alloc(0);
    /** What waits for the end of a stall. */
    private held: (() => void)[] | null = null;

    constructor(
        private readonly client: Socket,
        private readonly server: Socket,
        private readonly delayMs: number,
        private readonly inspect: (direction: Direction, bytes: Buffer) => void,
    ) {
        client.on('data', bytes => (this.lastRequest = bytes));
        this.forward('request', client, server);
        this.forward('reply', server, client);
    }

    /** Nothing passes in either direction, not even the news that one side has hung up. */
    stall(): void {
        this.held ??= [];
    }

    resume(): void {
        const {held} = this;
        this.held = null;
        held?.forEach(deliver => deliver());
    }

    /** During a stall, the server still gets what the client had sent, once the link resumes. */
    cutClient(): void {
        this.client.destroy();
    }

    cut(): void {
        this.client.destroy();
        this.server.destroy();
    }

    private forward(direction: Direction, from: Socket, to: Socket): void {
        const arrive = (deliver: () => void): unknown => this.held?.push(deliver) ?? deliver();
        const pass = (deliver: () => void): unknown =>
            this.delayMs > 0 ? setTimeout(arrive, this.delayMs, deliver) : arrive(deliver);
        from.setNoDelay()
            .on('data', bytes => {
                this.inspect(direction, bytes);
                pass(() => to.write(bytes));
            })
            // A close event follows every error.
            .on('error', () => undefined)
            .on('close', () => pass(() => to.end()));
    }
}
