import { joinDetails } from './text';

test('joins left-to-right parts without marks, skipping the absent ones', () => {
    expect(joinDetails('My Drive', null, false, '', '2 MB')).toBe('My Drive · 2 MB');
});

test('makes a line with an Arabic part right-to-left, and isolates each part', () => {
    expect(joinDetails('My Drive', '2 م.ب')).toBe('\u200f\u2068My Drive\u2069 · \u20682 م.ب\u2069');
});
