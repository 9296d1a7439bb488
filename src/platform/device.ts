export interface NetworkState {
    isConnected: boolean;
    isCellular: boolean;
    /** Changes when the device joins another network, as far as the system reveals that. */
    networkId: string | null;
}

export interface NetworkMonitor {
    getState(): Promise<NetworkState>;
    /** Returns a function that ends the subscription. */
    subscribe(listener: (state: NetworkState) => void): () => void;
}

export interface AppLifecycle {
    /** Returns a function that ends the subscription. */
    subscribe(listener: (isForeground: boolean) => void): () => void;
}

export interface DeviceInfo {
    os: 'ios' | 'android';
    /** BCP 47 tags, the most preferred first. */
    getLanguageTags(): string[];
    /** Opens the app's page in the system settings. */
    openSettings(): Promise<void>;
}
