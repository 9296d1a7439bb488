import { emailSchema, extractCode } from './signInInput';

test.each([
    [' Viewer@Example.COM\r\n', 'viewer@example.com'],
    ['\uFEFFviewer@example.com\u200F', 'viewer@example.com'],
    ['ｖｉｅｗｅｒ＠ｅｘａｍｐｌｅ．ｃｏｍ', 'viewer@example.com'],
    ["o'neil+tv@mail.bücher.example", "o'neil+tv@mail.bücher.example"],
])('reads the address %j as %j', (typedEmail, expected) => {
    expect(emailSchema.parse(typedEmail)).toBe(expected);
});

test.each(['', 'viewer', 'viewer@example', 'a b@example.com', 'viewer@example,com', 'a@b..com'])(
    'rejects the address %j',
    (typedEmail) => {
        expect(emailSchema.safeParse(typedEmail).success).toBe(false);
    },
);

test('rejects an address over 254 characters', () => {
    expect(emailSchema.safeParse(`${'a'.repeat(243)}@example.com`).success).toBe(false);
});

test.each([
    ['481', '481'],
    [' 481 902\n', '481902'],
    ['481-902', '481902'],
    ['Valid for 10 minutes: 481902.', '481902'],
    ['4819027', '481902'],
    ['４８１９０２', '481902'],
    ['٤٨١٩٠٢', '481902'],
    ['४८१९०२', '481902'],
    ['code', ''],
])('reads the code %j as %j', (text, expected) => {
    expect(extractCode(text)).toBe(expected);
});
