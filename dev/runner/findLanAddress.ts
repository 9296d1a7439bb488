import { networkInterfaces } from 'node:os';
import ipaddr from 'ipaddr.js';

/** Returns this machine's private IPv4 address, which a phone on the same network can reach. */
export function findLanAddress(interfaces = networkInterfaces()): string {
    const lanInterface = Object.values(interfaces)
        .flat()
        .find(
            (info) => info?.family === 'IPv4' && ipaddr.parse(info.address).range() === 'private',
        );
    if (!lanInterface) {
        throw new Error('No private IPv4 address was found. Pass one with --host ADDRESS.');
    }
    return lanInterface.address;
}
