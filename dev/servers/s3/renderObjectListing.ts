import { escapeUTF8 } from 'entities';
import type { FileTree, RemoteFile } from '../FileTree';

/** Answers ListObjectsV2 with at most `pageSize` keys and common prefixes. */
export function renderObjectListing(
    files: FileTree,
    query: URLSearchParams,
    pageSize: number,
): string {
    const prefix = query.get('prefix') ?? '';
    const delimiter = query.get('delimiter');
    const isUrlEncoded = query.get('encoding-type') === 'url';
    const previousKey = Buffer.from(query.get('continuation-token') ?? '', 'base64').toString();

    // A common prefix maps to null.
    const filesByKey = new Map<string, RemoteFile | null>();
    for (const file of files.listDescendants('')) {
        if (!file.path.startsWith(prefix)) continue;
        const delimiterIndex = delimiter ? file.path.indexOf(delimiter, prefix.length) : -1;
        if (delimiterIndex === -1) filesByKey.set(file.path, file);
        else filesByKey.set(file.path.slice(0, delimiterIndex + 1), null);
    }
    const remainingKeys = [...filesByKey.keys()].filter((key) => key > previousKey).sort();
    const keys = remainingKeys.slice(0, Math.min(Number(query.get('max-keys') ?? 1000), pageSize));
    const isTruncated = keys.length < remainingKeys.length;
    const token = Buffer.from(keys.at(-1) ?? '').toString('base64');

    function renderKey(key: string): string {
        const file = filesByKey.get(key);
        const text = isUrlEncoded
            ? encodeURIComponent(key).replaceAll('%20', '+').replaceAll('%2F', '/')
            : escapeUTF8(key);
        return file
            ? `<Contents><Key>${text}</Key><LastModified>${file.modifiedAt}</LastModified><Size>${file.content.length}</Size><StorageClass>STANDARD</StorageClass></Contents>`
            : `<CommonPrefixes><Prefix>${text}</Prefix></CommonPrefixes>`;
    }

    return [
        '<?xml version="1.0" encoding="UTF-8"?>\n',
        '<ListBucketResult xmlns="http://s3.amazonaws.com/doc/2006-03-01/">',
        `<KeyCount>${keys.length}</KeyCount><IsTruncated>${isTruncated}</IsTruncated>`,
        isTruncated ? `<NextContinuationToken>${token}</NextContinuationToken>` : '',
        ...keys.map(renderKey),
        isUrlEncoded ? '<EncodingType>url</EncodingType>' : '',
        '</ListBucketResult>',
    ].join('');
}
