function redactPassword(url: string): string {
    return url
        .replace(/(^|\/\/)([^:@/]*):(?!\/\/).*@/, '$1$2:***@')
        .replace(/password=[^&]*/, 'password=***');
}

/** Names the variable and its value, so that a developer knows which service to start. */
export function createConnectionError(
    service: string,
    variable: string,
    url: string,
    cause: unknown,
): Error {
    const { message, code } = cause as NodeJS.ErrnoException;
    return new Error(
        `Cannot connect to ${service}: ${variable}=${redactPassword(url)} (${message || code})`,
    );
}
