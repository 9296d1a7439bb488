import { useTranslation } from 'react-i18next';
import type { LanguageCode } from '@/constants/languages';
import { getLayoutDirection } from '@/utils/languages';

export function useLanguage(): LanguageCode {
    return useTranslation().i18n.language as LanguageCode;
}

/** Use it for what `start` and `end` cannot mirror: transforms, gestures and icons. */
export function useIsRtl(): boolean {
    return getLayoutDirection(useLanguage()) === 'rtl';
}
