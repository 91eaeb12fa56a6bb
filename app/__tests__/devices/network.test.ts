import {bootPhone, settle} from './bootPhone';

const wifi = {type: 'wifi', isConnected: true};
const none = {type: 'none', isConnected: false};

function watchNetwork(initial) {
    const {DeviceEventEmitter} = bootPhone('ios', {RNCNetInfo: {configure() {}, getCurrentState: async () => initial}});
    const network = require('../../src/services/device/network').createNetwork();
    const seen: boolean[] = [];
    const stop = network.watch(connected => seen.push(connected));
    return {network, seen, stop, change: state => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state)};
}

afterEach(() => jest.restoreAllMocks());

test('the state comes at once, and then each change until the watch stops', async () => {
    const {seen, stop, change} = watchNetwork(wifi);
    expect(seen).toEqual([true]);
    await settle();
    change({type: 'cellular', isConnected: true});
    change(none);
    change(wifi);
    stop();
    change(none);
    expect(seen).toEqual([true, false, true]);
});

test('a phone that starts offline says so as soon as it knows', async () => {
    const {network, seen} = watchNetwork(none);
    await settle();
    expect(seen.at(-1)).toBe(false);
    const later = jest.fn();
    network.watch(later);
    expect(later.mock.calls).toEqual([[false]]);
});

test('Wi-Fi with no internet counts as connected, and no outside host is asked', async () => {
    const fetch = jest.spyOn(global, 'fetch').mockRejectedValue(new Error('No request is expected.'));
    const {seen, change} = watchNetwork(wifi);
    await settle();
    change({...wifi, isInternetReachable: false});
    expect(seen).toEqual([true]);
    expect(fetch).not.toHaveBeenCalled();
});
