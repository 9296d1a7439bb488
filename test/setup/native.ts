import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-keyboard-controller', () =>
    require('react-native-keyboard-controller/jest'),
);
// Icon fonts count as loaded, so icons render without a later state update.
jest.mock('expo-font', () => ({
    ...jest.requireActual('expo-font'),
    isLoaded: () => true,
    useFonts: () => [true, null],
}));
// Jest has no layout, so the list is told the size of a phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 84 }),
}));
// expo-router swaps in this mock, which lacks functions that the drag list calls.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
// This package takes Node's Buffer as a sign of Node's TextDecoder. A phone has neither.
jest.mock('@exodus/bytes/encoding.js', () => {
    const { Buffer } = globalThis;
    Object.assign(globalThis, { Buffer: undefined });
    const encoding = jest.requireActual('@exodus/bytes/encoding.js');
    Object.assign(globalThis, { Buffer });
    return encoding;
});
// Metro uses the source of this component; its CommonJS build has no worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
    jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);
