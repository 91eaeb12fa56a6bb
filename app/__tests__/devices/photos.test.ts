import {bootPhone} from './bootPhone';

const chosen = {assets: [{uri: 'file:///tmp/original.heic'}]};

function openPhotos(pickerAnswer) {
    const resize = jest.fn(async () => ({uri: 'file:///cache/small.jpg'}));
    const {Linking} = bootPhone('ios', {
        ImagePicker: {launchImageLibrary: (_, answer) => answer(pickerAnswer)},
        ImageResizer: {createResizedImage: resize},
    });
    // A phone's fetch and FileReader can read local files, which Node's cannot.
    jest.spyOn(global, 'fetch').mockImplementation(async uri => new Response(`contents of ${uri}`));
    Object.assign(global, {
        FileReader: class {
            result;
            onload;
            async readAsDataURL(blob) {
                this.result = `data:image/jpeg;base64,${btoa(await blob.text())}`;
                this.onload();
            }
        },
    });
    return {resize, Linking, photos: require('../../src/services/device/photos').createPhotos()};
}

afterEach(() => jest.restoreAllMocks());

test('a picked photo comes back as the resized JPEG, never enlarged and without its metadata', async () => {
    const {photos, resize} = openPhotos(chosen);
    expect(await photos.pick()).toEqual({status: 'picked', jpegBase64: btoa('contents of file:///cache/small.jpg')});
    const [onlyScaleDown, rotation, folder, keepMetadata] = [true, 0, null, false];
    expect(resize.mock.calls).toEqual([
        [chosen.assets[0].uri, 1200, 1200, 'JPEG', 80, 'contain', onlyScaleDown, rotation, folder, keepMetadata],
    ]);
});

test.each([
    [{didCancel: true}, 'cancelled'],
    [{errorCode: 'permission'}, 'denied'],
    [{errorCode: 'others', errorMessage: 'Unsupported file type'}, 'unreadable'],
    [{assets: []}, 'unreadable'],
])('the picker answering %j means %s', async (answer, status) => {
    expect(await openPhotos(answer).photos.pick()).toEqual({status});
});

test('a file that is no image is unreadable', async () => {
    const {photos, resize} = openPhotos(chosen);
    resize.mockRejectedValue(new Error('Unable to load source image from path'));
    expect(await photos.pick()).toEqual({status: 'unreadable'});
});

test("after a denial the app's system settings can be opened", async () => {
    const {photos, Linking} = openPhotos({errorCode: 'permission'});
    await photos.openSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
});
