/** Carries the upstream status and headers as percent-encoded JSON. */
export const UPSTREAM_RESPONSE_HEADER = 'x-upstream-response';
/** Carries the percent-encoded reason when the upstream request produced no response. */
export const UPSTREAM_ERROR_HEADER = 'x-upstream-error';
