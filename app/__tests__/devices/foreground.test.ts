import {bootPhone} from './bootPhone';

test.each([
    ['active', [true, false, true]],
    ['background', [false, true, false, true]],
])('an app that starts %s is active whenever it is in view, even under a system dialog', (initial, expected) => {
    const {AppState} = bootPhone('ios');
    const remove = jest.fn();
    AppState.currentState = initial;
    AppState.addEventListener.mockReturnValue({remove});
    const seen: boolean[] = [];
    const stop = require('../../src/services/device/foreground')
        .createForeground()
        .watch(active => seen.push(active));

    const [, change] = AppState.addEventListener.mock.calls[0];
    ['active', 'inactive', 'active', 'inactive', 'background', 'active'].forEach(state => change(state));
    stop();
    expect(seen).toEqual(expected);
    expect(remove).toHaveBeenCalled();
});
