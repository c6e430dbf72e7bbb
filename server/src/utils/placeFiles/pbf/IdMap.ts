const SLOTS = 2 ** 20;

const slotOf = (id: number): number => id - Math.floor(id / SLOTS) * SLOTS;

/** It is asked about every id of a map and holds few of them, so a table of flags answers most questions first. */
export default class IdMap<Value> extends Map<number, Value> {
    private readonly usedSlots = new Uint8Array(SLOTS);

    override set(id: number, value: Value): this {
        this.usedSlots[slotOf(id)] = 1;
        return super.set(id, value);
    }

    override has(id: number): boolean {
        return this.usedSlots[slotOf(id)] === 1 && super.has(id);
    }
}
