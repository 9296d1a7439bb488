import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { Icon } from '@/components/ui/Icon';
import { LANDSCAPE_PALETTES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const RIDGE_PATHS = [
    'M0 50l12-4 10 3 14-9 9 4 11-3 14 8 12-4 13-10 12 1 10 8 15 3 12-5 16 6V90H0z',
    'M0 61l14-5 12 4 13-6 15 7 13-3 16 5 14-7 13-3 17 8 15-2 18 4V90H0z',
    'M0 72l16 3 15-4 17 5 18-2 16 4 19-6 17 2 20-5 22 4V90H0z',
];

interface LandscapeCardProps {
    scene: keyof typeof LANDSCAPE_PALETTES;
    width: number;
    style?: ViewStyle;
}

function LandscapeCard({ scene, width, style }: LandscapeCardProps): ReactElement {
    const { tw } = useTheme();
    const { sky, sun, ridges } = LANDSCAPE_PALETTES[scene];
    return (
        <View style={[tw`absolute aspect-video overflow-hidden rounded-2xl`, { width }, style]}>
            <Svg width="100%" height="100%" viewBox="0 0 160 90" preserveAspectRatio="none">
                <Defs>
                    <LinearGradient id={scene} x1="0" y1="0" x2="0" y2="0.6">
                        <Stop offset="0" stopColor={sky[0]} />
                        <Stop offset="1" stopColor={sky[1]} />
                    </LinearGradient>
                </Defs>
                <Rect width={160} height={90} fill={`url(#${scene})`} />
                <Circle cx={116} cy={28} r={14} fill={sun} opacity={0.2} />
                <Circle cx={116} cy={28} r={8} fill={sun} />
                {RIDGE_PATHS.map((path, index) => (
                    <Path key={path} d={path} fill={ridges[index]} />
                ))}
            </Svg>
        </View>
    );
}

export function OnboardingArtwork({ cardWidth }: { cardWidth: number }): ReactElement {
    const { tw } = useTheme();
    const getSideStyle = (sign: number): ViewStyle => ({
        opacity: 0.55,
        transform: [
            { translateX: sign * cardWidth * 0.5 },
            { translateY: 12 },
            { rotate: `${sign * 8}deg` },
        ],
    });
    return (
        <View
            aria-hidden
            style={[tw`items-center justify-center overflow-hidden`, { height: cardWidth * 0.72 }]}>
            <LandscapeCard scene="lake" width={cardWidth * 0.8} style={getSideStyle(-1)} />
            <LandscapeCard scene="forest" width={cardWidth * 0.8} style={getSideStyle(1)} />
            <LandscapeCard scene="dusk" width={cardWidth} />
            <View style={tw`h-15 w-15 items-center justify-center rounded-full bg-accent`}>
                <View style={{ transform: [{ translateX: 2 }] }}>
                    <Icon name="play" size={28} color="onAccent" />
                </View>
            </View>
        </View>
    );
}
