import licenses from '@assets/licenses.json';
import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DirectionView } from '@/components/ui/DirectionView';
import { StackHeader } from '@/components/ui/Header';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';
import type { PackageLicense } from '@/types/license';
import { joinDetails } from '@/utils/text';

/** Licence files are wrapped at 80 columns, which a phone would wrap a second time. */
function unwrapParagraphs(text: string): string {
    return text.replace(/(\S)[ \t]*\r?\n[ \t]*(?=\S)/g, '$1 ');
}

export function LicensesScreen(): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const [selected, setSelected] = useState<PackageLicense | null>(null);
    return (
        <Screen>
            <StackHeader title={t('settings.licenses.title')} />
            <FlashList<PackageLicense>
                data={licenses}
                keyExtractor={({ name }) => name}
                renderItem={({ item }) => (
                    <ListRow
                        hasChevron
                        label={item.name}
                        description={joinDetails(item.version, item.license)}
                        onPress={() => setSelected(item)}
                    />
                )}
            />
            <Sheet
                isVisible={selected !== null}
                title={selected?.name ?? ''}
                subtitle={selected?.license}
                onClose={() => setSelected(null)}>
                <DirectionView direction="ltr" style={tw`px-5`}>
                    <Text variant="secondary" color="textSecondary">
                        {unwrapParagraphs(selected?.text ?? '') ||
                            t('settings.licenses.noText', { license: selected?.license })}
                    </Text>
                </DirectionView>
            </Sheet>
        </Screen>
    );
}
