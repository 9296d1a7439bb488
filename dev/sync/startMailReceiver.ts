import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const CODE_PATTERN = /\b\d{6}\b/;
const CODE_TIMEOUT_MS = 30_000;

export type SignInCodeListener = (email: string, code: string) => void;

export interface MailReceiver {
    port: number;
    /** Resolves with the oldest code for the address that no earlier call has returned. */
    waitForSignInCode(email: string): Promise<string>;
    close(): Promise<void>;
}

/** Starts a loopback SMTP server that reads the code out of each sign-in email. */
export async function startMailReceiver(onSignInCode?: SignInCodeListener): Promise<MailReceiver> {
    const unreadCodesByEmail = new Map<string, string[]>();
    const deliveries = new EventEmitter();

    function receiveMessage(email: string, text = ''): void {
        const code = CODE_PATTERN.exec(text)?.[0];
        if (code === undefined) {
            throw new Error('The message holds no six-digit code');
        }
        unreadCodesByEmail.set(email, [...(unreadCodesByEmail.get(email) ?? []), code]);
        deliveries.emit(email);
        onSignInCode?.(email, code);
    }

    async function waitForSignInCode(typedEmail: string): Promise<string> {
        const email = typedEmail.trim().toLowerCase();
        const code = unreadCodesByEmail.get(email)?.shift();
        if (code !== undefined) {
            return code;
        }
        await once(deliveries, email, { signal: AbortSignal.timeout(CODE_TIMEOUT_MS) }).catch(
            () => {
                throw new Error(
                    `No sign-in code arrived: email=${email}, timeoutMs=${CODE_TIMEOUT_MS}`,
                );
            },
        );
        return waitForSignInCode(email);
    }

    const server = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        onData(stream, { envelope }, callback) {
            const recipients = envelope.rcptTo.map(({ address }) => address);
            simpleParser(stream)
                .then(({ text }) => recipients.forEach((email) => receiveMessage(email, text)))
                .then(() => callback(), callback);
        },
    });
    server.on('error', (error) => console.error(`SMTP receiver: ${error.message}`));
    const listener = server.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    return {
        port: (listener.address() as AddressInfo).port,
        waitForSignInCode,
        close: () => new Promise((resolve) => server.close(resolve)),
    };
}
