import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { NetworkMonitor, NetworkState } from '@/platform/device';

function toNetworkState({ isConnected, type, details }: NetInfoState): NetworkState {
    // The SSID needs the location permission, so the IP address stands for the network.
    const ipAddress = details && 'ipAddress' in details ? String(details.ipAddress) : '';
    return {
        isConnected: isConnected !== false,
        isCellular: type === 'cellular',
        networkId: `${type}/${ipAddress}`,
    };
}

export function createExpoNetworkMonitor(): NetworkMonitor {
    // The default reachability probe requests a Google URL every minute.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return {
        getState: async () => toNetworkState(await NetInfo.fetch()),
        subscribe: (listener) =>
            NetInfo.addEventListener((state) => listener(toNetworkState(state))),
    };
}
