/** A map from each key to a set of values. */
export default class SetMap<Value> {
    private readonly sets = new Map<string, Set<Value>>();

    get(key: string): Iterable<Value> {
        return this.sets.get(key) ?? [];
    }

    has(key: string): boolean {
        return this.sets.has(key);
    }

    keys(): string[] {
        return [...this.sets.keys()];
    }

    values(): Value[] {
        return [...this.sets.values()].flatMap(set => [...set]);
    }

    add(key: string, value: Value): void {
        this.sets.set(key, (this.sets.get(key) ?? new Set<Value>()).add(value));
    }

    delete(key: string, value: Value): void {
        const set = this.sets.get(key);
        if (set?.delete(value) && set.size === 0) {
            this.sets.delete(key);
        }
    }
}
