import { escapeUTF8 } from 'entities';

export interface WebDavResource {
    /** The percent-encoded path. */
    href: string;
    /** Absent for a collection. */
    file?: { sizeBytes: number; modifiedAt: string };
}

function renderPropstat(properties: string, status: string): string {
    return `<D:propstat>\n<D:prop>\n${properties}\n</D:prop>\n<D:status>HTTP/1.1 ${status}</D:status>\n</D:propstat>\n`;
}

function renderResponse({ href, file }: WebDavResource): string {
    const propstats = file
        ? renderPropstat(
              [
                  '<lp1:resourcetype/>',
                  `<lp1:getcontentlength>${file.sizeBytes}</lp1:getcontentlength>`,
                  `<lp1:getlastmodified>${new Date(file.modifiedAt).toUTCString()}</lp1:getlastmodified>`,
              ].join('\n'),
              '200 OK',
          )
        : renderPropstat('<lp1:resourcetype><D:collection/></lp1:resourcetype>', '200 OK') +
          renderPropstat('<D:getcontentlength/>\n<D:getlastmodified/>', '404 Not Found');
    return `<D:response xmlns:lp1="DAV:" xmlns:lp2="http://apache.org/dav/props/">\n<D:href>${escapeUTF8(href)}</D:href>\n${propstats}</D:response>\n`;
}

/** Renders a PROPFIND response body in the layout of Apache mod_dav. */
export function renderMultistatus(resources: WebDavResource[]): string {
    const responses = resources.map(renderResponse).join('');
    return `<?xml version="1.0" encoding="utf-8"?>\n<D:multistatus xmlns:D="DAV:">\n${responses}</D:multistatus>\n`;
}
