import type { AppLifecycle, NetworkMonitor, NetworkState } from '@/platform/device';

class Emitter<Value> {
    private readonly listeners = new Set<(value: Value) => void>();

    subscribe(listener: (value: Value) => void): () => void {
        this.listeners.add(listener);
        return () => void this.listeners.delete(listener);
    }

    protected emit(value: Value): void {
        for (const listener of [...this.listeners]) listener(value);
    }
}

export class FakeNetwork extends Emitter<NetworkState> implements NetworkMonitor {
    state: NetworkState = { isConnected: true, isCellular: false, networkId: 'wifi' };

    async getState(): Promise<NetworkState> {
        return this.state;
    }

    setType(type: 'wifi' | 'cellular' | 'offline', networkId: string = type): void {
        this.state = {
            isConnected: type !== 'offline',
            isCellular: type === 'cellular',
            networkId,
        };
        this.emit(this.state);
    }
}

export class FakeLifecycle extends Emitter<boolean> implements AppLifecycle {
    setForeground(isForeground: boolean): void {
        this.emit(isForeground);
    }
}
