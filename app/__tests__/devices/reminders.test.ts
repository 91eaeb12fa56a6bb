import {bootPhone, settle} from './bootPhone';

const [NOT_DETERMINED, DENIED, AUTHORIZED, PROVISIONAL] = [-1, 0, 1, 2];
const [DISMISSED, PRESS, DELIVERED] = [0, 1, 3];
const INEXACT_ALARM_WHILE_IDLE = 1;

const tomorrow = {id: 'expiry-1', at: Date.now() + 86_400_000, title: 'Expires tomorrow', body: 'Milk, Eggs'};

function createPhone(platform, {status = AUTHORIZED, answer = AUTHORIZED, startedByTap = false} = {}) {
    const pending = new Map();
    const stored = new Map();
    const notifee = {
        getNotificationSettings: async () => ({authorizationStatus: status}),
        requestPermission: async () => ({authorizationStatus: (status = answer)}),
        createChannel: jest.fn(async () => {}),
        createTriggerNotification: async (notification, trigger) =>
            pending.set(notification.id, {notification, trigger}),
        getTriggerNotificationIds: async () => [...pending.keys()],
        cancelTriggerNotification: async id => pending.delete(id),
        // Android cancels through one method, given the kind of notification.
        cancelAllNotificationsWithIds: async ids => ids.forEach(id => pending.delete(id)),
        getInitialNotification: async () => (startedByTap ? {notification: {id: tomorrow.id}} : null),
    };
    const storage = {
        getValues: async (_, keys) => keys.map(key => ({key, value: stored.get(key) ?? null})),
        setValues: async (_, entries) => entries.forEach(({key, value}) => stored.set(key, value)),
    };
    function start() {
        const {AppRegistry, DeviceEventEmitter} = bootPhone(platform, {
            NotifeeApiModule: notifee,
            RNAsyncStorage: storage,
        });
        const tasks = new Map();
        jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, task) => tasks.set(name, task));
        return {
            reminders: require('../../src/services/device/reminders').createReminders(),
            inForeground: type => DeviceEventEmitter.emit('app.notifee.notification-event', {type, detail: {}}),
            inBackground: type => tasks.get('app.notifee.notification-event')()({type, detail: {}}),
        };
    }
    return {pending, notifee, start, ...start()};
}

describe.each([
    ['ios', NOT_DETERMINED],
    ['android', DENIED],
])('on %s', (platform, neverAsked) => {
    test.each([
        ['granted', AUTHORIZED],
        ['denied', DENIED],
    ])('permission is undecided until asked, and then stays %s', async (outcome, answer) => {
        const {reminders, start} = createPhone(platform, {status: neverAsked, answer});
        expect(await reminders.permission()).toBe('undecided');
        expect(await reminders.ask()).toBe(outcome);
        expect(await start().reminders.permission()).toBe(outcome);
    });

    test('reminders are set, replaced by id and cancelled', async () => {
        const {reminders, pending} = createPhone(platform);
        await reminders.schedule(tomorrow);
        await reminders.schedule({...tomorrow, id: 'expiry-2'});
        await reminders.schedule({...tomorrow, body: 'Milk'});
        await reminders.cancel(['expiry-2']);
        await reminders.cancel([]);
        expect(await reminders.scheduledIds()).toEqual([tomorrow.id]);
        expect(pending.get(tomorrow.id)).toMatchObject({
            notification: {title: tomorrow.title, body: 'Milk'},
            trigger: {timestamp: tomorrow.at},
        });
    });

    test('a time that has passed sets nothing', async () => {
        const {reminders} = createPhone(platform);
        await reminders.schedule({...tomorrow, at: Date.now()});
        expect(await reminders.scheduledIds()).toEqual([]);
    });

    test('only a tap opens the app, and only while someone listens', () => {
        const {reminders, inForeground} = createPhone(platform);
        const opened = jest.fn();
        const stop = reminders.onOpen(opened);
        [DELIVERED, DISMISSED, PRESS].forEach(inForeground);
        stop();
        inForeground(PRESS);
        expect(opened).toHaveBeenCalledTimes(1);
    });

    test('a tap that comes before the screens is kept for the first listener', () => {
        const {reminders, inForeground} = createPhone(platform);
        const [first, second] = [jest.fn(), jest.fn()];
        inForeground(PRESS);
        reminders.onOpen(first);
        reminders.onOpen(second);
        expect([first.mock.calls.length, second.mock.calls.length]).toEqual([1, 0]);
    });
});

test('quiet delivery on iOS counts as granted', async () => {
    expect(await createPhone('ios', {status: PROVISIONAL}).reminders.permission()).toBe('granted');
});

test('Android gets a channel, an icon, a tap action and an alarm that needs no special permission', async () => {
    const {reminders, pending, notifee} = createPhone('android');
    await reminders.schedule(tomorrow);
    expect(notifee.createChannel).toHaveBeenCalledWith(expect.objectContaining({id: 'expiry'}));
    expect(pending.get(tomorrow.id)).toMatchObject({
        notification: {android: {channelId: 'expiry', smallIcon: 'ic_notification', pressAction: {id: 'default'}}},
        trigger: {alarmManager: {type: INEXACT_ALARM_WHILE_IDLE}},
    });
});

test('Android reports the tap that started the app, and one made in the background', async () => {
    const {reminders, inBackground} = createPhone('android', {startedByTap: true});
    const opened = jest.fn();
    await settle();
    reminders.onOpen(opened);
    expect(opened).toHaveBeenCalledTimes(1);
    await inBackground(PRESS);
    expect(opened).toHaveBeenCalledTimes(2);
});

test("Android reads a notification as HTML, so an item's name is escaped there and only there", async () => {
    const bodyOn = async platform => {
        const {reminders, pending} = createPhone(platform);
        await reminders.schedule({...tomorrow, body: 'Mac & cheese <big>'});
        return pending.get(tomorrow.id).notification.body;
    };
    expect(await bodyOn('android')).toBe('Mac &amp; cheese &lt;big>');
    expect(await bodyOn('ios')).toBe('Mac & cheese <big>');
});
