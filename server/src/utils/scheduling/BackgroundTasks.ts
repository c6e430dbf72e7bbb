import type {Logger} from 'pino';

/** Work that nobody waits for, except a server that is shutting down. */
export default class BackgroundTasks {
    private readonly running = new Set<Promise<unknown>>();
    private readonly timers: NodeJS.Timeout[] = [];

    constructor(private readonly log: Logger) {}

    run(name: string, work: () => Promise<unknown>): void {
        const task = work()
            .catch(error => this.log.error({err: error}, `${name} failed`))
            .finally(() => this.running.delete(task));
        this.running.add(task);
    }

    repeat(name: string, intervalMs: number, work: () => Promise<unknown>): void {
        this.timers.push(setInterval(() => this.run(name, work), intervalMs));
    }

    async finish(): Promise<void> {
        this.timers.forEach(clearInterval);
        while (this.running.size > 0) {
            await Promise.all(this.running);
        }
    }
}
