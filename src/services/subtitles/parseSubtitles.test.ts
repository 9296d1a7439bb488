import * as fc from 'fast-check';
import { decodeSubtitles, getCueText, hasDecodingErrors, parseCues } from './parseSubtitles';

const SRT =
    '1\n00:00:01,000 --> 00:00:02,500\nHello\nthere\n\n2\n01:00:03,000 --> 01:00:04,000\nÇa va?\n';
const EXPECTED_CUES = [
    { startMs: 1000, endMs: 2500, text: 'Hello\nthere' },
    { startMs: 3_603_000, endMs: 3_604_000, text: 'Ça va?' },
];

const parseBytes = (bytes) => parseCues(decodeSubtitles(bytes));

test.each([
    ['clean SRT', Buffer.from(SRT)],
    ['CRLF', Buffer.from(SRT.replaceAll('\n', '\r\n'))],
    ['CR', Buffer.from(SRT.replaceAll('\n', '\r'))],
    ['a UTF-8 BOM', Buffer.from(`\uFEFF${SRT}`)],
    ['a UTF-16 BOM', Buffer.from(`\uFEFF${SRT}`, 'utf16le')],
    ['trailing spaces', Buffer.from(SRT.replaceAll('\n', ' \n'))],
    ['extra blank lines', Buffer.from(`\n\n${SRT.replace('\n\n', '\n\n\n\n')}`)],
    ['no final newline', Buffer.from(SRT.trimEnd())],
    ['no spaces around the arrow', Buffer.from(SRT.replaceAll(' --> ', '-->'))],
    ['no blank line between cues', Buffer.from(SRT.replace('\n\n', '\n'))],
    ['a blank line after the timing', Buffer.from(SRT.replace('500\n', '500\n\n'))],
    ['a malformed cue', Buffer.from(`0\nsoon --> later\nLost\n\n${SRT}`)],
    ['WebVTT', Buffer.from(`\uFEFFWEBVTT\n\nNOTE a comment\n\n${SRT.replaceAll(',', '.')}`)],
    [
        'WebVTT settings',
        Buffer.from(`WEBVTT\n\n${SRT.replaceAll(',', '.').replace('500', '500 line:10%')}`),
    ],
])('reads the same cues from %s', (_name, bytes) => {
    expect(parseBytes(bytes)).toEqual(EXPECTED_CUES);
});

test.each([
    ['<i>Wind</i> <font color="red">rises</font>', 'Wind rises'],
    ['{\\an8}<v Guide>Look <00:00:01.500>up', 'Look up'],
    ['Fish &amp; chips &lt;b&gt;', 'Fish & chips <b>'],
    ['1 < 2 and 3 > 2', '1 < 2 and 3 > 2'],
    ['One<br>two', 'One\ntwo'],
    ['It costs 1,5 million', 'It costs 1,5 million'],
])('shows %j as text', (cueText, expectedText) => {
    const [cue] = parseCues(`00:01.000 --> 00:02.000\n${cueText}`);

    expect(cue.text).toBe(expectedText);
});

test.each([
    [999, ''],
    [1000, 'First'],
    [2500, 'First\nSecond'],
    [3000, 'Second'],
])('shows overlapping cues together at %d ms', (timeMs, expectedText) => {
    const cues = parseCues('00:01.000 --> 00:03.000\nFirst\n\n00:02.000 --> 00:04.000\nSecond');

    expect(getCueText(cues, timeMs)).toBe(expectedText);
});

test.each([
    ['windows-1254', [0xde, 0xfd, 0x6b], 'Şık'],
    ['shift_jis', [0x93, 0xfa, 0x96, 0x7b], '日本'],
])('decodes %s only when it is chosen', (encoding, byteValues, expectedText) => {
    const bytes = Uint8Array.from(byteValues);

    expect(hasDecodingErrors(decodeSubtitles(bytes))).toBe(true);
    expect(decodeSubtitles(bytes, encoding)).toBe(expectedText);
});

test('gives only well-formed cues for any mix of subtitle fragments', () => {
    const fragment = fc.oneof(
        fc.constantFrom(
            '\n',
            '\n\n',
            '\r',
            '-->',
            '00:00:01,000',
            '00:02.000',
            '\n00:01.000 --> 00:02.000\n',
        ),
        fc.constantFrom('WEBVTT', 'NOTE', 'REGION', 'line:', '<', '<i', '>', '{\\', '&#', ' '),
        fc.string({ unit: 'binary', maxLength: 8 }),
    );

    fc.assert(
        fc.property(fc.array(fragment, { maxLength: 60, size: 'max' }), (fragments) => {
            const cues = parseBytes(Buffer.from(fragments.join('')));
            return cues.every(({ startMs, endMs, text }) => startMs < endMs && text !== '');
        }),
        { seed: 20270111, numRuns: 2000 },
    );
});

test.each([' ', '<a', '{\\', '-->', '1,'])('finishes on a megabyte of %j', (fragment) => {
    const filler = fragment.repeat(1_000_000 / fragment.length);

    const cues = parseCues(`00:01.000 --> 00:02.000\nKept\n\n00:03.000${filler}x -->x\n${filler}`);

    expect(cues[0].text).toBe('Kept');
});
