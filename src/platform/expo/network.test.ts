import NetInfo from '@react-native-community/netinfo';
import { createExpoNetworkMonitor } from './network';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), fetch: jest.fn() }));

test('turns the reachability probe off', () => {
    createExpoNetworkMonitor();

    expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});

test.each([
    [
        { type: 'wifi', isConnected: true, details: { ipAddress: '192.168.1.7' } },
        { isConnected: true, isCellular: false, networkId: 'wifi/192.168.1.7' },
    ],
    [
        { type: 'cellular', isConnected: true, details: {} },
        { isConnected: true, isCellular: true },
    ],
    [{ type: 'none', isConnected: false, details: null }, { isConnected: false }],
    [{ type: 'unknown', isConnected: null, details: null }, { isConnected: true }],
])('maps the NetInfo state %j', async (netInfoState, expectedState) => {
    NetInfo.fetch.mockResolvedValue(netInfoState);

    expect(await createExpoNetworkMonitor().getState()).toMatchObject(expectedState);
});
