import { createTestVideo } from '@test/fixtures/startTestApp';
import { filterVideos, toSearchTerms } from './matching';

function isMatch(name: string, query: string) {
    const items = [{ video: createTestVideo(`${name}.mp4`), searchText: null }];
    return filterVideos(items, { terms: toSearchTerms(query), accountId: null }).length === 1;
}

it.each([
    ['Lake Crossing', 'LAKE'],
    ['Lake crossing', '  crossing \t lake\r\n'],
    ['Lake crossing', '\ufefflake'],
    ['Café Europa', 'cafe'],
    ['Cafe Europa', 'café'],
    ['Café Europa'.normalize('NFD'), 'café europa'],
    ['İstanbul', 'istanbul'],
    ['istanbul', 'İSTANBUL'],
    ['DİYARBAKIR', 'diyarbakır'],
    ['Diyarbakır', 'DIYARBAKIR'],
    ['Große Straße', 'STRASSE'],
    ['Tromsø og Łódź', 'lodz tromso'],
    ['ΟΔΟΣΤΡΩΜΑ', 'ΟΔΟΣ'],
    ['東京旅行2026', '旅行　東京'],
    ['ガイド'.normalize('NFD'), 'ｶﾞｲﾄﾞ'],
    ['서울 여행'.normalize('NFD'), '여행'],
    ['رِحْلَة أحمد', 'احمد رحلة'],
    ['फ़िल्म', 'फिल्म'],
    ["Mum's birthday", 'mum’s'],
    ['The.Long.Coast.S01E02', 'long-coast s01e02'],
    ['C++ (part 1)', 'c++ (part'],
    ['Party 🎉', '🎉'],
])('finds %j with the query %j', (name, query) => {
    expect(isMatch(name, query)).toBe(true);
});

it.each([
    ['Lake crossing', 'lake summit'],
    ['東京旅行', '京都'],
    ['Lake crossing', '^lake$'],
])('does not find %j with the query %j', (name, query) => {
    expect(isMatch(name, query)).toBe(false);
});

it('keeps only the videos of accountId', () => {
    const items = ['drive', 'nas'].map((accountId) => ({
        video: createTestVideo('Lake.mp4', { accountId }),
        searchText: null,
    }));

    const matches = filterVideos(items, { terms: ['lake'], accountId: 'nas' });

    expect(matches.map(({ video }) => video.accountId)).toEqual(['nas']);
});
