import {bootPhone} from './bootPhone';

function openSharing(platform, {success = true} = {}) {
    const open = jest.fn(async _options => ({success, message: ''}));
    const reactNative = bootPhone(platform, {
        RNShare: {open, getConstants: () => ({}), isBase64File: async () => true},
    });
    jest.spyOn(reactNative.PermissionsAndroid, 'check').mockResolvedValue(false);
    Object.defineProperty(reactNative.Platform, 'Version', {value: 36});
    return {open, Share: reactNative.Share, sharing: require('../../src/services/device/sharing').createSharing()};
}

test.each([
    ['sharedAction', 'shared'],
    ['dismissedAction', 'cancelled'],
])('text whose sheet ends in %s is %s', async (action, outcome) => {
    const {sharing, Share} = openSharing('ios');
    const share = jest.spyOn(Share, 'share').mockResolvedValue({action});
    expect(await sharing.shareText('Milk\nEggs')).toBe(outcome);
    expect(share).toHaveBeenCalledWith({message: 'Milk\nEggs'});
});

test.each(['ios', 'android'])('an export too large for shared text travels whole, as a file, on %s', async platform => {
    const {sharing, open} = openSharing(platform);
    const json = JSON.stringify({notes: 'Crème brûlée 🍮 '.repeat(60_000)});
    await sharing.shareFile('my-data.json', json);
    const [{urls, filenames, message, useInternalStorage}] = open.mock.calls[0];
    expect({filenames, message, useInternalStorage}).toEqual({filenames: ['my-data.json'], useInternalStorage: true});
    expect(Buffer.from(urls[0].replace('data:application/json;base64,', ''), 'base64').toString()).toBe(json);
});

test('closing the sheet without sharing the file is no error', async () => {
    await expect(openSharing('ios', {success: false}).sharing.shareFile('my-data.json', '{}')).resolves.toBeUndefined();
});
