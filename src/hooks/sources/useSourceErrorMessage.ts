import { useTranslation } from 'react-i18next';
import { describeSourceError } from '@/services/sources/SourceError';

export function useSourceErrorMessage(): (error: unknown, accountLabel: string) => string {
    const { t } = useTranslation();
    return (error, source) => t(describeSourceError(error).messageKey, { source });
}
