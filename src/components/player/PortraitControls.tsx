import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { ProviderGlyph } from '@/components/ui/ProviderIcon';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccounts';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';
import type { SessionState } from '@/stores/playbackStore';
import { getBaseName } from '@/utils/fileNames';
import { joinDetails } from '@/utils/text';
import { OptionButtons, OutputButtons } from './OptionButtons';
import type { PlayerActions } from './playerActions';
import { SeekBar } from './SeekBar';
import { TransportControls } from './TransportControls';

const COMPACT_WINDOW_HEIGHT = 700;

interface PortraitControlsProps {
    session: SessionState;
    actions: PlayerActions;
}

export function PortraitControls({ session, actions }: PortraitControlsProps): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const { formatSize } = useFormat();
    const { video } = session;
    const account = useAccount(video.accountId);
    const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
    const detail =
        session.origin === 'download'
            ? t('player.downloadedCopy')
            : video.sizeBytes !== null && formatSize(video.sizeBytes);
    return (
        <ScrollView
            alwaysBounceVertical={false}
            style={tw`grow-0`}
            contentContainerStyle={tw.style('px-6', isCompact ? 'pt-3' : 'gap-3 pb-6 pt-8')}>
            <View style={tw`gap-0.5`}>
                <Text role="heading" variant="header" numberOfLines={isCompact ? 1 : 2}>
                    {getBaseName(video.name)}
                </Text>
                <View style={tw`flex-row items-center gap-1.5`}>
                    {account && <ProviderGlyph provider={account.provider} size={14} />}
                    <Text
                        variant="secondary"
                        color="textSecondary"
                        numberOfLines={1}
                        style={tw`shrink`}>
                        {joinDetails(account?.label, detail)}
                    </Text>
                </View>
            </View>
            <SeekBar durationMs={session.durationMs} />
            <TransportControls session={session} style={tw`-mx-2`} />
            <View style={tw`-mx-2 flex-row items-center justify-between`}>
                <OptionButtons actions={actions} color="textSecondary" />
                <OutputButtons actions={actions} color="textSecondary" />
            </View>
        </ScrollView>
    );
}
