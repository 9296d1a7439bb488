import type { CoreServices } from '@/services/createCoreServices';
import type { AccountRemovalService } from '@/services/accounts/AccountRemovalService';

interface Dependencies extends CoreServices {
    accountRemoval: AccountRemovalService;
}

export class SyncService {
    constructor(private readonly dependencies: Dependencies) {}

    async start(): Promise<void> {}

    stop(): void {}
}
