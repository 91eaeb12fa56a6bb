const resolve = require('@react-native/jest-preset/jest/resolver');

// The native halves of these modules need a phone's UI thread. Their plain twins run anywhere.
const PLAIN =
    /react-native-worklets\/|react-native-reanimated\/.*\/(initializers|mutables|mappers|ConfigHelper|UpdateLayoutAnimations|useAnimatedRef|useAnimatedReaction|useDerivedValue|useHandler|useAnimatedStyle|JSPropsUpdater|updateProps|util|WorkletEventHandler|css\/component\/AnimatedComponent)\.native\./;

module.exports = (request, options) => {
    const file = resolve(request, options);
    return PLAIN.test(file) ? file.replace('.native.', '.') : file;
};
