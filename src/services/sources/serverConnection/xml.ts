import { decodeXML, escapeUTF8 } from 'entities';
import { parse, type TNode } from 'txml/txml';
import { SourceError } from '@/services/sources/SourceError';

export type XmlElement = TNode;

const TEXT_AND_COMMENTS_PATTERN = /[^<]*(?:<!--[^]*?-->[^<]*)*/y;
const CDATA_PATTERN = /<!\[CDATA\[([^]*?)(?:\]\]>|$)/g;
const NAMESPACE_DECLARATIONS_PATTERN = /(?: xmlns(?::\w+)?="[^"<>]*"){1,8}>/g;
const INDENTATION_PATTERN = />[\r\n]\s*</g;
/** txml treats these two as HTML, and never returns when one is not closed. */
const RAW_TEXT_ELEMENT_PATTERN = /<(?:script|style)[\s>/=]/;

/**
 * Removes the markup that no reader uses, on which txml would spend much of its time. CDATA
 * becomes escaped text, so that `getText` can decode just the text that is read.
 */
function simplifyXml(xml: string): string {
    return xml
        .replace(CDATA_PATTERN, (_section, text: string) => escapeUTF8(text))
        .replace(NAMESPACE_DECLARATIONS_PATTERN, '>')
        .replace(INDENTATION_PATTERN, '><');
}

function parseElement(xml: string, position: number): XmlElement & { pos: number } {
    try {
        // With `parseNode` and `setPos`, txml returns one element and the position after it.
        return parse(xml, {
            pos: position,
            parseNode: true,
            setPos: true,
            keepWhitespace: true,
            selfClosingTags: [],
        }) as unknown as XmlElement & { pos: number };
    } catch {
        throw new SourceError('invalidResponse', `Malformed XML: position=${position}`);
    }
}

function* parseElements(xml: string, start: number, end: number): Generator<XmlElement> {
    let position = start;
    for (;;) {
        TEXT_AND_COMMENTS_PATTERN.lastIndex = position;
        TEXT_AND_COMMENTS_PATTERN.test(xml);
        position = TEXT_AND_COMMENTS_PATTERN.lastIndex;
        if (position === end) return;
        const element = parseElement(xml, position);
        if (element.pos <= position || element.pos > end) {
            throw new SourceError('invalidResponse', `Unclosed XML element: position=${position}`);
        }
        position = element.pos;
        yield element;
    }
}

/**
 * Returns the children of the root element, each parsed when the iteration reaches it, or null
 * when `body` is another kind of document. Throws a `SourceError` when it is truncated or malformed.
 */
export function readRootChildren(body: string, rootName: string): Iterable<XmlElement> | null {
    const xml = simplifyXml(body);
    const startTag = new RegExp(`<((?:[\\w.-]+:)?${rootName})(?:[\\s/][^<>]*)?>`).exec(xml);
    if (!startTag || RAW_TEXT_ELEMENT_PATTERN.test(xml)) return null;
    if (startTag[0].endsWith('/>')) return [];
    const end = xml.lastIndexOf(`</${startTag[1]}>`);
    if (end === -1) {
        throw new SourceError('listingIncomplete', `XML is truncated: length=${body.length}`);
    }
    return parseElements(xml, startTag.index + startTag[0].length, end);
}

/** Returns the name without its prefix. Servers bind one namespace to several prefixes. */
export function getLocalName({ tagName }: XmlElement): string {
    return tagName.slice(tagName.indexOf(':') + 1);
}

/** Returns the first child element with `localName`. */
export function findChild(
    parent: Pick<XmlElement, 'children'> | undefined,
    localName: string,
): XmlElement | undefined {
    return parent?.children.find(
        (child): child is XmlElement =>
            typeof child !== 'string' && getLocalName(child) === localName,
    );
}

/** Returns the element's own text, untrimmed, or '' when the element is absent. */
export function getText(element: XmlElement | undefined): string {
    let text = '';
    for (const child of element?.children ?? []) {
        if (typeof child === 'string') text += child;
    }
    return text.includes('&') ? decodeXML(text) : text;
}
