import { randomInt } from 'node:crypto';
import { StandInError } from './StandInError';

const CODE_LIFETIME_MS = 600_000;
const MAX_ATTEMPT_COUNT = 5;
const RATE_WINDOW_MS = 3_600_000;
const MAX_REQUESTS_PER_WINDOW = 5;

/** The sign-in codes. Tests read them here instead of from an inbox. */
export class StandInCodes {
    private readonly codesByEmail = new Map<
        string,
        { code: string; expiresAt: number; attemptCount: number }
    >();
    private readonly requestTimesByEmail = new Map<string, number[]>();

    getCode(email: string): string {
        const issued = this.codesByEmail.get(email);
        if (!issued) throw new Error(`No code was issued: email=${email}`);
        return issued.code;
    }

    issueCode(email: string, nowMs: number): void {
        const requestTimes = (this.requestTimesByEmail.get(email) ?? []).filter(
            (time) => time > nowMs - RATE_WINDOW_MS,
        );
        if (requestTimes.length >= MAX_REQUESTS_PER_WINDOW) {
            const delayMs = Math.min(...requestTimes) + RATE_WINDOW_MS - nowMs;
            const headers = { 'retry-after': String(Math.ceil(delayMs / 1000)) };
            throw new StandInError(429, 'rate_limited', undefined, headers);
        }
        this.requestTimesByEmail.set(email, [...requestTimes, nowMs]);
        this.codesByEmail.set(email, {
            code: String(randomInt(1_000_000)).padStart(6, '0'),
            expiresAt: nowMs + CODE_LIFETIME_MS,
            attemptCount: 0,
        });
    }

    redeemCode(email: string, code: string, nowMs: number): void {
        const issued = this.codesByEmail.get(email);
        if (issued) issued.attemptCount += 1;
        if (
            issued?.code !== code ||
            issued.expiresAt <= nowMs ||
            issued.attemptCount > MAX_ATTEMPT_COUNT
        ) {
            throw new StandInError(400, 'invalid_code');
        }
        this.codesByEmail.delete(email);
    }
}
