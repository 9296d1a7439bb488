import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';
import { useBackButton } from '@/hooks/useBackButton';
import { useServices } from '@/hooks/useServices';
import { usePlaybackState, usePresentation } from './usePlayback';

/** Ties the presentation to the route's focus. Returns a function that leaves the route. */
export function usePlayerRoute(): () => void {
    const { presentation } = useServices().playback;
    const router = useRouter();
    const hasQueue = usePlaybackState((state) => state.queue !== null);

    const leaveRoute = useCallback(() => {
        if (router.canGoBack()) router.back();
        else router.replace('/');
    }, [router]);

    useFocusEffect(
        useCallback(() => {
            if (!hasQueue) return leaveRoute();
            presentation.openScreen();
            return () => presentation.closeScreen();
        }, [hasQueue, leaveRoute, presentation]),
    );
    useBackButton(usePresentation('isFullscreen'), () => presentation.setFullscreen(false));

    return leaveRoute;
}
