import { THEMES } from './useTheme';

test.each([
    ['ms-2', { marginStart: 8 }],
    ['-me-3', { marginEnd: -12 }],
    ['ps-0.5', { paddingStart: 2 }],
    ['end-1', { end: 4 }],
    ['bg-danger-tint', { backgroundColor: '#F9E5E5' }],
])('resolves the class %s', (className, expectedStyle) => {
    expect(THEMES.light.tw.style(className)).toEqual(expectedStyle);
});
