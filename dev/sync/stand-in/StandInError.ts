import type { components } from '@/types/api';

type ErrorBody = components['schemas']['Error'];

/** A refusal in the server's error format. */
export class StandInError extends Error {
    readonly body: ErrorBody;

    constructor(
        readonly status: number,
        code: ErrorBody['code'],
        errors?: ErrorBody['errors'],
        readonly headers: Record<string, string> = {},
    ) {
        super(`Request refused: status=${status}, code=${code}`);
        this.body = { code, message: this.message, errors };
    }
}
