const HARMLESS = [
    // Chromium's own lines about requests that a test makes fail.
    /^Failed to load resource: /,
    /^WebSocket connection to '.*' failed/,
    // The action sheet asks for two things that only a phone has.
    /^Animated: `useNativeDriver` is not supported/,
    /^BackHandler is not supported on web/,
    // Reanimated's reminder to developers that the system's setting is on.
    /^\[Reanimated\] Reduced motion setting is enabled/,
];

/** Adds to `complaints` whatever the context's pages throw, or log as an error or a warning. */
export default function watchConsole(context, complaints) {
    context.on('weberror', thrown => complaints.push(thrown.error().stack ?? String(thrown.error())));
    context.on('console', message => {
        if (['error', 'warning'].includes(message.type()) && !HARMLESS.some(line => line.test(message.text()))) {
            complaints.push(message.text());
        }
    });
}
