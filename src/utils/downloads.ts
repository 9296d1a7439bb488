import type { Download } from '@/types/download';

export function compareQueueOrder(first: Download, second: Download): number {
    return (first.sequenceNumber ?? 0) - (second.sequenceNumber ?? 0);
}

/** Whether the download continues without an action from the user. */
export function isActive({ state }: Download): boolean {
    return state === 'queued' || state === 'running';
}
