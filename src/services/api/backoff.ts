const FIRST_RETRY_MS = 250;
const LONGEST_RETRY_MS = 30_000;

/** The jitter spreads out the phones that a restarting server let go of together. */
export function retryDelayMs(failures: number): number {
    const ceiling = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures);
    return (ceiling * (1 + Math.random())) / 2;
}
