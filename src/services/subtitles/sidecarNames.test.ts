import { matchSidecarName } from './sidecarNames';

test.each([
    ['Ep 1.srt', { language: null, extension: 'srt' }],
    ['ep 1.EN.VTT', { language: 'en', extension: 'vtt' }],
    ['Ep 1.pt-BR.srt', { language: 'pt' }],
    ['Ep 1.ger.srt', { language: 'de' }],
    ['Ep 1.Turkish.srt', { language: 'tr' }],
    ['Ep 1.fr.forced.srt', { language: 'fr', isForced: true }],
    ['Ep 1.hi.srt', { language: 'hi', isSdh: false }],
    ['Ep 1.en.hi.srt', { language: 'en', isSdh: true }],
    ['Ep 1.sdh.srt', { language: null, isSdh: true }],
])('matches %s to "Ep 1"', (fileName, expectedTraits) => {
    expect(matchSidecarName('Ep 1', fileName)).toMatchObject(expectedTraits);
});

test.each(['Ep 10.srt', 'Ep 1.5.srt', 'Ep 1.txt', '._Ep 1.srt', 'Ep 1.constructor.srt'])(
    'does not match %s to "Ep 1"',
    (fileName) => {
        expect(matchSidecarName('Ep 1', fileName)).toBeNull();
    },
);

test('matches an NFD name to an NFC one', () => {
    expect(matchSidecarName('Caf\u00e9', 'Cafe\u0301.srt')).not.toBeNull();
});
