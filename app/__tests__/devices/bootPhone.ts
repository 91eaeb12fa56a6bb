/**
 * Starts React Native afresh with stand-ins for the given native modules. The libraries' own JavaScript runs on top,
 * so require the service under test after calling this.
 */
export function bootPhone(platform: 'ios' | 'android', nativeModules = {}) {
    jest.resetModules();
    const reactNative = require('react-native');
    reactNative.Platform.OS = platform;
    for (const [name, module] of Object.entries<object>(nativeModules)) {
        reactNative.NativeModules[name] = Object.assign(module, {addListener() {}, removeListeners() {}});
    }
    return reactNative;
}

export const settle = () => new Promise(resolve => setImmediate(resolve));
