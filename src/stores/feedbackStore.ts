import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
    message: string;
    tone?: 'success' | 'danger';
    action?: { label: string; onPress: () => void };
}

export interface DialogAction<Choice> {
    label: string;
    choice: Choice;
    isDestructive?: boolean;
}

export interface Dialog<Choice> {
    title: string;
    /** A bulleted list above `message`. */
    details?: string[];
    message?: string;
    actions: DialogAction<Choice>[];
    /** The label of the button that chooses nothing. */
    dismissLabel: string;
}

export interface FeedbackState {
    toast: Toast | null;
    /** The height of each visible `BottomBar`, by its id. */
    barHeights: Record<string, number>;
    dialog: (Dialog<unknown> & { resolve: (choice: unknown) => void }) | null;
}

export function createFeedbackStore(): StoreApi<FeedbackState> {
    return createStore<FeedbackState>(() => ({ toast: null, barHeights: {}, dialog: null }));
}
