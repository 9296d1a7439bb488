import type { Clock } from '@/platform/clock';
import type { WaitReason } from '@/types/download';
import { getBackoffDelayMs } from '@/utils/backoff';

const BACKOFF_POLICY = { initialDelayMs: 2000, maxDelayMs: 60_000 };

/** Spaces the attempts on an account that is unreachable or limits its request rate. */
export class AccountBackoff {
    private readonly delaysByAccountId = new Map<string, { reason: WaitReason; cancel(): void }>();
    private readonly failureCountsByAccountId = new Map<string, number>();

    constructor(
        private readonly clock: Clock,
        private readonly onDelayEnd: () => void,
    ) {}

    getWaitReason(accountId: string): WaitReason | null {
        return this.delaysByAccountId.get(accountId)?.reason ?? null;
    }

    /** Does nothing during a delay, so that two transfers that fail together count once. */
    startDelay(accountId: string, reason: WaitReason, retryAfterMs: number | null): void {
        if (this.delaysByAccountId.has(accountId)) return;
        const failureCount = this.failureCountsByAccountId.get(accountId) ?? 0;
        this.failureCountsByAccountId.set(accountId, failureCount + 1);
        const delayMs = getBackoffDelayMs(BACKOFF_POLICY, failureCount, retryAfterMs);
        const cancel = this.clock.setTimer(() => {
            this.delaysByAccountId.delete(accountId);
            this.onDelayEnd();
        }, delayMs);
        this.delaysByAccountId.set(accountId, { reason, cancel });
    }

    resetAccount(accountId: string): void {
        this.delaysByAccountId.get(accountId)?.cancel();
        this.delaysByAccountId.delete(accountId);
        this.failureCountsByAccountId.delete(accountId);
    }

    resetAllAccounts(): void {
        for (const accountId of this.failureCountsByAccountId.keys()) this.resetAccount(accountId);
    }
}
