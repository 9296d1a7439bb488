import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { FONT_FAMILIES, TEXT_STYLES } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsRtl } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface InputProps extends TextInputProps {
    /** For addresses, keys and codes: left to right in every language, and never corrected. */
    isVerbatim?: boolean;
    ref?: Ref<TextInput>;
}

function Input({ isVerbatim = false, ...props }: InputProps): ReactElement {
    const { tw, colors, scheme } = useTheme();
    const isRtl = useIsRtl() && !isVerbatim;
    return (
        <TextInput
            placeholderTextColor={colors.textSecondary}
            selectionColor={colors.accentText}
            keyboardAppearance={scheme}
            maxFontSizeMultiplier={TEXT_STYLES.body.maxScale}
            {...(isVerbatim && { autoCapitalize: 'none', autoCorrect: false, spellCheck: false })}
            style={[
                tw`min-h-11 min-w-0 flex-1 py-2`,
                {
                    color: colors.textPrimary,
                    fontFamily: FONT_FAMILIES.regular,
                    fontSize: TEXT_STYLES.body.fontSize,
                    // Unlike Text, a TextInput takes the physical side.
                    textAlign: isRtl ? 'right' : 'left',
                    writingDirection: isRtl ? 'rtl' : 'ltr',
                },
            ]}
            {...props}
        />
    );
}

export interface TextFieldProps extends InputProps {
    label: string;
    hint?: string;
    error?: string;
    /** Hides the value and adds a reveal button. */
    isSecret?: boolean;
}

export function TextField({
    label,
    hint,
    error,
    isSecret = false,
    ...props
}: TextFieldProps): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const [isRevealed, setIsRevealed] = useState(false);
    useAnnouncement(error);
    return (
        <View style={tw`gap-1.5`}>
            <Text variant="secondary" weight="semibold" aria-hidden>
                {label}
            </Text>
            <View
                style={tw.style(
                    'min-h-12 flex-row items-center rounded-xl border bg-fill',
                    isSecret ? 'pe-0.5 ps-3' : 'px-3',
                    error ? 'border-danger' : 'border-fill',
                )}>
                <Input
                    aria-label={label}
                    accessibilityHint={error ?? hint}
                    isVerbatim={isSecret}
                    secureTextEntry={isSecret && !isRevealed}
                    {...props}
                />
                {isSecret && (
                    <IconButton
                        icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
                        color="textSecondary"
                        label={isRevealed ? t('common.hideSecret') : t('common.showSecret')}
                        onPress={() => setIsRevealed(!isRevealed)}
                    />
                )}
            </View>
            {error ? (
                <Text role="alert" variant="secondary" color="danger">
                    {error}
                </Text>
            ) : (
                hint && (
                    <Text variant="metadata" color="textSecondary">
                        {hint}
                    </Text>
                )
            )}
        </View>
    );
}

interface SearchFieldProps {
    value: string;
    onChangeText: (text: string) => void;
    placeholder: string;
}

const MAX_QUERY_LENGTH = 200;

export function SearchField({ value, onChangeText, placeholder }: SearchFieldProps): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    return (
        <View style={tw`flex-row items-center gap-2 rounded-xl bg-fill ps-3`}>
            <Icon name="search" size={18} color="textSecondary" />
            <Input
                role="searchbox"
                aria-label={placeholder}
                placeholder={placeholder}
                value={value}
                onChangeText={onChangeText}
                maxLength={MAX_QUERY_LENGTH}
                autoCapitalize="none"
                autoCorrect={false}
                returnKeyType="search"
            />
            {value !== '' && (
                <IconButton
                    icon="close-circle"
                    iconSize={18}
                    color="textSecondary"
                    label={t('common.clear')}
                    onPress={() => onChangeText('')}
                />
            )}
        </View>
    );
}
