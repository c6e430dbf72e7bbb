import {once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';
import Link, {type Direction} from './Link';

const POSTGRES_PORT = 5432;

interface Trap {
    direction: Direction;
    isWanted(bytes: Buffer, link: Link): boolean;
    resolve(link: Link): void;
}

/** A TCP proxy on loopback, in front of a server or its database, whose connections can be slowed, stalled and cut. */
export default class FaultyProxy {
    private readonly listener = createServer(client => this.accept(client));
    private readonly links = new Set<Link>();
    private readonly traps = new Set<Trap>();

    private constructor(
        private readonly chooseTarget: () => string,
        private readonly delayMs: number,
    ) {}

    /** `chooseTarget` gives the URL that the next connection should go to. Bytes take `delayMs` each way. */
    static async start(chooseTarget: () => string, delayMs = 0): Promise<FaultyProxy> {
        const proxy = new FaultyProxy(chooseTarget, delayMs);
        await once(proxy.listener.listen(0, '127.0.0.1'), 'listening');
        return proxy;
    }

    get url(): string {
        const url = new URL(this.chooseTarget());
        url.host = `127.0.0.1:${(this.listener.address() as AddressInfo).port}`;
        return url.href.replace(/\/$/, '');
    }

    /** Stalls the next link that carries such bytes, before they get through. */
    stallAt(direction: Direction, isWanted: Trap['isWanted']): Promise<Link> {
        return new Promise(resolve => this.traps.add({direction, isWanted, resolve}));
    }

    /** Calls off the stalls that have not begun. Their promises never settle. */
    disarm(): void {
        this.traps.clear();
    }

    cutAll(): void {
        this.links.forEach(link => link.cut());
    }

    close(): void {
        this.listener.close();
        this.cutAll();
    }

    private accept(client: Socket): void {
        const {hostname, port} = new URL(this.chooseTarget());
        const server = connect(Number(port || process.env.PGPORT || POSTGRES_PORT), hostname);
        const link: Link = new Link(client, server, this.delayMs, (direction, bytes) =>
            this.inspect(link, direction, bytes),
        );
        this.links.add(link);
        const forget = (): unknown => client.closed && server.closed && this.links.delete(link);
        [client, server].forEach(socket => socket.on('close', forget));
    }

    private inspect(link: Link, direction: Direction, bytes: Buffer): void {
        const trap = [...this.traps].find(other => other.direction === direction && other.isWanted(bytes, link));
        if (trap) {
            this.traps.delete(trap);
            link.stall();
            trap.resolve(link);
        }
    }
}
