import notifee, {AlarmType, AndroidStyle, AuthorizationStatus, EventType, TriggerType} from '@notifee/react-native';
import type {Event, NotificationSettings} from '@notifee/react-native';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import type {ReminderPermission, Reminders} from './types';

const CHANNEL = {id: 'expiry', name: 'Expiry reminders'};
const ASKED = 'asked';

function toPermission({authorizationStatus}: NotificationSettings): ReminderPermission {
    if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
        return 'undecided';
    }
    return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** On Android the library reads a notification's words as HTML. */
function asPlainText(text: string): string {
    return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

/** A tap can start the app, so it waits here until a screen is ready for it. */
function watchTaps(): Reminders['onOpen'] {
    const listeners = new Set<() => void>();
    let tapWaiting = false;
    const tapped = (): void => {
        tapWaiting = listeners.size === 0;
        listeners.forEach(listener => listener());
    };
    const onEvent = ({type}: Event): void => {
        if (type === EventType.PRESS) {
            tapped();
        }
    };
    notifee.onForegroundEvent(onEvent);
    notifee.onBackgroundEvent(async event => onEvent(event));
    // Android drops an event that comes before the app's code is running.
    if (Platform.OS === 'android') {
        void notifee.getInitialNotification().then(notification => notification && tapped());
    }

    return listener => {
        listeners.add(listener);
        if (tapWaiting) {
            tapWaiting = false;
            listener();
        }
        return () => listeners.delete(listener);
    };
}

export function createReminders(): Reminders {
    const memory = createAsyncStorage('reminders');
    return {
        async permission() {
            const permission = toPermission(await notifee.getNotificationSettings());
            // Android answers "denied" before it has ever asked.
            const neverAsked = permission === 'denied' && Platform.OS === 'android' && !(await memory.getItem(ASKED));
            return neverAsked ? 'undecided' : permission;
        },
        async ask() {
            const settings = await notifee.requestPermission({alert: true, sound: true, badge: false, carPlay: false});
            await memory.setItem(ASKED, 'yes');
            return toPermission(settings);
        },
        scheduledIds: () => notifee.getTriggerNotificationIds(),
        async schedule({id, at, title, body}) {
            const channelId = await notifee.createChannel(CHANNEL);
            if (at <= Date.now()) {
                return;
            }
            const text = asPlainText(body);
            await notifee.createTriggerNotification(
                {
                    id,
                    title: asPlainText(title),
                    body: text,
                    android: {
                        channelId,
                        smallIcon: 'ic_notification',
                        pressAction: {id: 'default'},
                        style: {type: AndroidStyle.BIGTEXT, text},
                    },
                },
                // An inexact alarm needs no special permission, and still fires while the phone dozes.
                {type: TriggerType.TIMESTAMP, timestamp: at, alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE}},
            );
        },
        async cancel(ids) {
            await Promise.all(ids.map(id => notifee.cancelTriggerNotification(id)));
        },
        onOpen: watchTaps(),
    };
}
