import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

interface DirectionViewProps extends ViewProps {
    direction: 'ltr' | 'rtl';
}

/** Sets the layout direction of its subtree. The seek bar and the code boxes use `ltr`. */
export function DirectionView({ direction, style, ...props }: DirectionViewProps): ReactElement {
    // react-native-web resolves `start` and `end` from the `dir` prop; phones ignore it.
    return <View {...{ dir: direction }} style={[{ direction }, style]} {...props} />;
}
