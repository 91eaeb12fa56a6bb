import {bootPhone} from './bootPhone';

test('the screen stays on until the last hold is released', () => {
    let awake = false;
    bootPhone('ios', {ReactNativeKCKeepAwake: {activate: () => (awake = true), deactivate: () => (awake = false)}});
    const screen = require('../../src/services/device/screen').createScreen();
    const [releaseList, releaseRecipe] = [screen.keepAwake(), screen.keepAwake()];
    releaseRecipe();
    releaseRecipe();
    expect(awake).toBe(true);
    releaseList();
    expect(awake).toBe(false);
});
