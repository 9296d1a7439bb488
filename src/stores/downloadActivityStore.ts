import type { AccountWait, TransferProgress } from '@/types/download';
import { RecordStore } from './RecordStore';

/** Download state that changes too often to persist. */
export interface DownloadActivity {
    progress: RecordStore<TransferProgress>;
    accountWaits: RecordStore<AccountWait>;
}

export function createDownloadActivity(): DownloadActivity {
    return { progress: new RecordStore(), accountWaits: new RecordStore() };
}
