import { range } from 'es-toolkit';
import { Fragment, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Pressable } from '@/components/ui/Pressable';
import { ProviderGlyph } from '@/components/ui/ProviderIcon';
import { Text } from '@/components/ui/Text';
import { useDirectoryName } from '@/hooks/browser/useDirectoryName';
import { useIsRtl } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';
import type { DirectoryLocation } from '@/types/directory';
import type { ProviderId } from '@/types/source';

interface BreadcrumbsProps {
    provider: ProviderId;
    location: DirectoryLocation;
    onSelect: (ancestor: DirectoryLocation) => void;
}

export function Breadcrumbs({ provider, location, onSelect }: BreadcrumbsProps): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const getDirectoryName = useDirectoryName();
    const isRtl = useIsRtl();
    const scrollViewRef = useRef<ScrollView>(null);
    const { accountId, breadcrumbs } = location;
    return (
        <ScrollView
            ref={scrollViewRef}
            horizontal
            role="navigation"
            aria-label={t('browser.breadcrumb')}
            showsHorizontalScrollIndicator={false}
            // `scrollToEnd` goes to the right edge in either direction.
            onContentSizeChange={(width) =>
                scrollViewRef.current?.scrollTo({ x: isRtl ? -width : width, animated: false })
            }
            style={tw`-mt-1.5 shrink-0 grow-0`}
            contentContainerStyle={tw`items-center px-3`}>
            {range(breadcrumbs.length).map((depth) => {
                const ancestor = { accountId, breadcrumbs: breadcrumbs.slice(0, depth) };
                return (
                    <Fragment key={depth}>
                        <Pressable
                            role="link"
                            onPress={() => onSelect(ancestor)}
                            style={tw`min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 px-1`}>
                            {depth === 0 && <ProviderGlyph provider={provider} size={15} />}
                            <Text
                                variant="secondary"
                                color="textSecondary"
                                numberOfLines={1}
                                style={tw`max-w-44`}>
                                {getDirectoryName(ancestor)}
                            </Text>
                        </Pressable>
                        <Icon name="chevron-forward" size={13} color="textSecondary" />
                    </Fragment>
                );
            })}
            <Text variant="secondary" weight="semibold" numberOfLines={1} style={tw`max-w-52 px-1`}>
                {getDirectoryName(location)}
            </Text>
        </ScrollView>
    );
}
