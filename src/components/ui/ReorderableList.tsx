import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import DraggableFlatList, { type RenderItemParams } from 'react-native-draggable-flatlist';
import { useIsRtl } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';
import { IconButton } from './IconButton';
import { playLightHaptic } from './Pressable';

/** The strip at the end of the list in which a drag can start. Elsewhere, rows scroll and swipe. */
const HANDLE_AREA_WIDTH = 56;
/* eslint-disable no-restricted-syntax -- A gesture's hit slop has only physical edges. */
const LEFT_EDGE = { left: 0 };
const RIGHT_EDGE = { right: 0 };
/* eslint-enable no-restricted-syntax */
const DROP_SPRING = { mass: 0.4, stiffness: 400, damping: 26, energyThreshold: 1e-4 };
/** In screen heights. Each mounted row asks for its thumbnail. */
const RENDER_WINDOW_SIZE = 5;

export interface ReorderableRow<Item> {
    item: Item;
    /** Put it at the end of the row. */
    dragHandle: ReactElement;
    isDragging: boolean;
}

interface ReorderableListProps<Item> {
    items: readonly Item[];
    getKey: (item: Item) => string;
    /** Names the item to screen readers. */
    getLabel: (item: Item) => string;
    renderItem: (row: ReorderableRow<Item>) => ReactElement;
    /** `toIndex` is the item's index after the move. */
    onMove: (fromIndex: number, toIndex: number) => void;
    header?: ReactElement;
}

export function ReorderableList<Item>({
    items,
    getKey,
    getLabel,
    renderItem,
    onMove,
    header,
}: ReorderableListProps<Item>): ReactElement {
    const { tw } = useTheme();
    const { t } = useTranslation();
    const isRtl = useIsRtl();

    function moveByOffset(fromIndex: number | undefined, offset: number): void {
        if (fromIndex === undefined) return;
        const toIndex = fromIndex + offset;
        if (toIndex < 0 || toIndex >= items.length) return;
        onMove(fromIndex, toIndex);
        AccessibilityInfo.announceForAccessibility(
            t('common.position', { position: toIndex + 1, total: items.length }),
        );
    }

    function renderRow({ item, drag, getIndex, isActive }: RenderItemParams<Item>): ReactElement {
        const dragHandle = (
            <IconButton
                icon="reorder-two-outline"
                iconSize={24}
                color="textSecondary"
                label={t('videos.reorder.handle', { title: getLabel(item) })}
                onPressIn={drag}
                accessibilityActions={[
                    { name: 'moveUp', label: t('videos.reorder.moveUp') },
                    { name: 'moveDown', label: t('videos.reorder.moveDown') },
                ]}
                onAccessibilityAction={({ nativeEvent }) =>
                    moveByOffset(getIndex(), nativeEvent.actionName === 'moveUp' ? -1 : 1)
                }
                style={[tw`self-stretch`, { touchAction: 'none' }]}
            />
        );
        return (
            <View style={isActive && tw`rounded-xl bg-fill`}>
                {renderItem({ item, dragHandle, isDragging: isActive })}
            </View>
        );
    }

    return (
        <DraggableFlatList
            data={items as Item[]}
            keyExtractor={getKey}
            renderItem={renderRow}
            ListHeaderComponent={header}
            dragHitSlop={{ width: HANDLE_AREA_WIDTH, ...(isRtl ? LEFT_EDGE : RIGHT_EDGE) }}
            animationConfig={DROP_SPRING}
            windowSize={RENDER_WINDOW_SIZE}
            onDragBegin={playLightHaptic}
            onRelease={playLightHaptic}
            onDragEnd={({ from, to }) => {
                if (from !== to) onMove(from, to);
            }}
            containerStyle={tw`flex-1`}
            style={tw`flex-1`}
            contentContainerStyle={tw`pb-4`}
        />
    );
}
