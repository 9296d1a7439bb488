import {
    createContext,
    use,
    useId,
    useLayoutEffect,
    useState,
    type ReactElement,
    type ReactNode,
} from 'react';
import { View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { ThemeContext, useTheme } from '@/hooks/useTheme';

interface PortalEntry {
    id: string;
    content: ReactNode;
    isActive: boolean;
}

function createPortalStore(): StoreApi<PortalEntry[]> {
    return createStore<PortalEntry[]>(() => []);
}

const PortalContext = createContext(createPortalStore());

/**
 * Draws portals above `children`. Sheets and dialogs use it instead of a native Modal, because iOS
 * cannot present one modal while another is closing, and a modal does not inherit the direction.
 */
export function PortalHost({ children }: { children: ReactNode }): ReactElement {
    const { tw } = useTheme();
    const [store] = useState(createPortalStore);
    const entries = useStore(store);
    const topEntry = entries.findLast((entry) => entry.isActive);
    return (
        <PortalContext value={store}>
            <View collapsable={false} style={tw`flex-1`} aria-hidden={topEntry !== undefined}>
                {children}
            </View>
            {entries.map((entry) => (
                <View
                    key={entry.id}
                    collapsable={false}
                    aria-hidden={entry !== topEntry}
                    style={[
                        tw`absolute inset-0 overflow-hidden`,
                        { pointerEvents: entry.isActive ? 'auto' : 'none' },
                    ]}>
                    {entry.content}
                </View>
            ))}
        </PortalContext>
    );
}

interface PortalProps {
    /** An inactive portal ignores input and keeps its last content, for an exit animation. */
    isActive: boolean;
    children: ReactNode;
}

/** `children` get the theme and the app's providers, but not the context of the current route. */
export function Portal({ isActive, children }: PortalProps): null {
    const store = use(PortalContext);
    const theme = useTheme();
    const id = useId();

    useLayoutEffect(() => {
        const content = <ThemeContext value={theme}>{children}</ThemeContext>;
        const entries = store.getState();
        const updateEntry = (entry: PortalEntry): PortalEntry =>
            entry.id === id ? { id, isActive, content: isActive ? content : entry.content } : entry;
        const isListed = entries.some((entry) => entry.id === id);
        store.setState(
            isListed ? entries.map(updateEntry) : [...entries, { id, isActive, content }],
            true,
        );
    }, [store, id, theme, isActive, children]);

    useLayoutEffect(
        () => () => store.setState((entries) => entries.filter((entry) => entry.id !== id), true),
        [store, id],
    );

    return null;
}
