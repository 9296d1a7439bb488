import { escapeUTF8 } from 'entities';

/** A refusal that the stand-in sends as an S3 error document. */
export class S3Error extends Error {
    constructor(
        readonly status: number,
        readonly code: string,
        message: string,
        readonly region?: string,
    ) {
        super(message);
    }

    toXml(): string {
        const region = this.region ? `<Region>${this.region}</Region>` : '';
        return `<?xml version="1.0" encoding="UTF-8"?>\n<Error><Code>${this.code}</Code><Message>${escapeUTF8(this.message)}</Message>${region}</Error>`;
    }
}
