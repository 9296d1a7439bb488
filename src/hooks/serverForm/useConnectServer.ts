import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '@/hooks/useFeedback';
import { useServices } from '@/hooks/useServices';
import {
    connectServer,
    type ConnectionWarning,
    type ConnectOutcome,
} from '@/services/sources/serverConnection/connectServer';
import type { ServerSubmission } from '@/services/sources/serverConnection/formFields';
import { getServerUrl } from '@/services/sources/serverConnection/serverAddress';
import type { ServerConfig } from '@/types/serverConfig';
import type { SourceAccount } from '@/types/source';

/** Runs `connectServer` with its warnings as dialogs, and cancels it when the form closes. */
export function useConnectServer(
    account: SourceAccount | null,
): (submission: ServerSubmission) => Promise<ConnectOutcome> {
    const services = useServices();
    const { t } = useTranslation();
    const { askConfirmation } = useFeedback();
    const controllerRef = useRef<AbortController>(null);
    useEffect(() => () => controllerRef.current?.abort(), []);

    function confirmWarning(warning: ConnectionWarning, config: ServerConfig): Promise<boolean> {
        const host = getServerUrl(config).hostname;
        return askConfirmation({
            title: t(`serverForm.${warning}.title`),
            message:
                warning === 'cleartext'
                    ? t(`serverForm.cleartext.${config.provider}Message`, { host })
                    : t('serverForm.knownFilesAbsent.message', { label: account?.label }),
            confirmLabel: t(`serverForm.${warning}.confirm`),
        });
    }

    return (submission) => {
        controllerRef.current?.abort();
        controllerRef.current = new AbortController();
        return connectServer(services, submission, {
            accountId: account?.id,
            confirmWarning: (warning) => confirmWarning(warning, submission.config),
            signal: controllerRef.current.signal,
        });
    };
}
