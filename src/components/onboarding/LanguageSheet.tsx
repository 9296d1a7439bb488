import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { LANGUAGE_CODES, LANGUAGE_NAMES, type LanguageCode } from '@/constants/languages';
import { useLanguage } from '@/hooks/useLanguage';

interface LanguageSheetProps {
    isVisible: boolean;
    onClose: () => void;
    onSelect: (language: LanguageCode) => void;
}

export function LanguageSheet(props: LanguageSheetProps): ReactElement {
    const { t } = useTranslation();
    return (
        <OptionSheet
            title={t('settings.language')}
            values={LANGUAGE_CODES}
            selectedValue={useLanguage()}
            getLabel={(language) => LANGUAGE_NAMES[language]}
            {...props}
        />
    );
}
