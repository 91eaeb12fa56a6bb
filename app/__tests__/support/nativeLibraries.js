// Each library's own stand-in for its native half.
require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => ({
    ...jest.requireActual('react-native-worklets'),
    getUIRuntimeHolder: () => ({}),
}));

// A real server answers when it likes, so updates cannot all happen inside act().
global.IS_REACT_ACT_ENVIRONMENT = false;
