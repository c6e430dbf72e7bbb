// PostgreSQL takes less than 8,000 bytes, and the sender's id needs some of them.
const PAYLOAD_BYTES = 7900;

/** Each payload is the sender's id and then as many items as fit, one to a line. */
export function pack(senderId: string, items: Iterable<string>): string[] {
    const payloads: string[][] = [];
    let room = 0;
    for (const item of items) {
        const bytes = Buffer.byteLength(item) + 1;
        if (bytes > room) {
            payloads.push([senderId]);
            room = PAYLOAD_BYTES;
        }
        payloads.at(-1)?.push(item);
        room -= bytes;
    }
    return payloads.map(lines => lines.join('\n'));
}

export function unpack(payload: string): {senderId: string; items: string[]} {
    const [senderId = '', ...items] = payload.split('\n');
    return {senderId, items};
}
