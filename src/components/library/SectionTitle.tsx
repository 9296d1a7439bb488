import type { ReactElement } from 'react';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/hooks/useTheme';

export function SectionTitle({ title }: { title: string }): ReactElement {
    const { tw } = useTheme();
    return (
        <Text role="heading" variant="section" style={tw`px-4 pb-1 pt-2.5`}>
            {title}
        </Text>
    );
}
