import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { DirectionView } from '@/components/ui/DirectionView';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import { CODE_LENGTH, extractCode } from '@/services/sync/signInInput';

/** iOS delivers no touch to a view that is fully transparent, so pasting would not work. */
const INPUT_OPACITY = 0.02;

interface CodeInputProps {
    code: string;
    hasError: boolean;
    onChangeCode: (code: string) => void;
}

/** One input over six boxes, so that pasting and autofill deliver the whole code. */
export function CodeInput({ code, hasError, onChangeCode }: CodeInputProps): ReactElement {
    const { t } = useTranslation();
    const { tw, colors, scheme } = useTheme();
    const [isFocused, setIsFocused] = useState(false);

    function handleChangeText(text: string): void {
        // A whole code that is pasted after typed digits replaces them.
        const appendedCode = extractCode(text.slice(code.length));
        onChangeCode(appendedCode.length === CODE_LENGTH ? appendedCode : extractCode(text));
    }

    function getBorderClass(index: number): string {
        if (hasError) return 'border-danger';
        return isFocused && index === code.length ? 'border-accent-text' : 'border-fill';
    }

    return (
        <View style={tw`w-full max-w-84 self-center`}>
            <DirectionView direction="ltr" aria-hidden style={tw`flex-row gap-2`}>
                {Array.from({ length: CODE_LENGTH }, (_, index) => (
                    <View
                        key={index}
                        style={tw`min-h-14 flex-1 justify-center rounded-xl border-2 bg-fill ${getBorderClass(index)}`}>
                        <Text variant="title" weight="semibold" isCentered>
                            {code[index]}
                        </Text>
                    </View>
                ))}
            </DirectionView>
            <TextInput
                aria-label={t('account.code.label')}
                autoFocus
                caretHidden
                inputMode="numeric"
                autoComplete="one-time-code"
                keyboardAppearance={scheme}
                value={code}
                onChangeText={handleChangeText}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                style={[tw`absolute inset-0`, { color: colors.fill, opacity: INPUT_OPACITY }]}
            />
        </View>
    );
}
