/** Gathers items until `schedule` calls back, and then handles each of them once. */
export default class Batch<Item> {
    private items = new Set<Item>();

    constructor(
        private readonly schedule: (flush: () => void) => unknown,
        private readonly handle: (item: Item) => void,
    ) {}

    add(item: Item): void {
        if (this.items.size === 0) {
            this.schedule(() => this.flush());
        }
        this.items.add(item);
    }

    private flush(): void {
        const {items} = this;
        this.items = new Set();
        items.forEach(this.handle);
    }
}
