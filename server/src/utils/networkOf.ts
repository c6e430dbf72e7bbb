import ipaddr from 'ipaddr.js';

/** What limits count as one address. A household gets a whole IPv6 /56, and could use a new address for each guess. */
export function networkOf(address = ''): string {
    // Some proxies add the client's port, which changes with each connection.
    const bare = address.replace(/^\[(.+)](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');
    if (!ipaddr.isValid(bare)) {
        return 'unknown';
    }
    const parsed = ipaddr.process(bare);
    return (parsed.kind() === 'ipv4' ? parsed : ipaddr.IPv6.networkAddressFromCIDR(`${bare}/56`)).toString();
}
