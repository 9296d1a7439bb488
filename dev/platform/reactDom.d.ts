declare module 'react-dom' {
    export function flushSync(callback: () => void): void;
}

declare module 'react-dom/client' {
    export function createRoot(container: Element): {
        render(children: import('react').ReactNode): void;
        unmount(): void;
    };
}
