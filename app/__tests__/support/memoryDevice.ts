import type {Device, PhotoPick, Reminder, ReminderPermission} from '../../src/services/device/types';

function watched(value: boolean) {
    const listeners = new Set<(value: boolean) => void>();
    return {
        watch(listener: (value: boolean) => void) {
            listeners.add(listener);
            listener(value);
            return () => void listeners.delete(listener);
        },
        set(next: boolean) {
            value = next;
            listeners.forEach(listener => listener(value));
        },
    };
}

/** A device that lives in memory. Launch a second app on the same one to restart the phone. */
export function memoryDevice(defaultServer = '') {
    const network = watched(true);
    const foreground = watched(true);
    const openListeners = new Set<() => void>();
    /** What a test may read and set. */
    const inside = {
        stored: new Map<string, string>(),
        isStorageFull: false,
        storageWrites: 0,
        token: null as string | null,
        permission: 'undecided' as ReminderPermission,
        permissionAnswer: 'granted' as ReminderPermission,
        reminders: new Map<string, Reminder>(),
        reminderWrites: 0,
        nextPhoto: {status: 'cancelled'} as PhotoPick,
        settingsOpened: 0,
        shared: [] as string[],
        awakeHolds: 0,
    };
    const device: Device = {
        defaultServer,
        network,
        foreground,
        storage: {
            keys: async () => [...inside.stored.keys()],
            getMany: async keys => Object.fromEntries(keys.map(key => [key, inside.stored.get(key) ?? null])),
            async setMany(entries) {
                if (inside.isStorageFull) {
                    throw new Error('database or disk is full');
                }
                inside.storageWrites += 1;
                Object.entries(entries).forEach(([key, value]) => inside.stored.set(key, value));
            },
            removeMany: async keys => keys.forEach(key => inside.stored.delete(key)),
        },
        vault: {
            read: async () => inside.token,
            write: async token => void (inside.token = token),
            clear: async () => void (inside.token = null),
        },
        reminders: {
            permission: async () => inside.permission,
            ask: async () => (inside.permission = inside.permissionAnswer),
            scheduledIds: async () => [...inside.reminders.keys()],
            async schedule(reminder) {
                inside.reminderWrites += 1;
                inside.reminders.set(reminder.id, reminder);
            },
            cancel: async ids => ids.forEach(id => inside.reminders.delete(id)),
            onOpen(listener) {
                openListeners.add(listener);
                return () => void openListeners.delete(listener);
            },
        },
        photos: {pick: async () => inside.nextPhoto, openSettings: async () => void (inside.settingsOpened += 1)},
        sharing: {
            async shareText(text) {
                inside.shared.push(text);
                return 'shared';
            },
            shareFile: async (_name, json) => void inside.shared.push(json),
        },
        screen: {
            keepAwake() {
                inside.awakeHolds += 1;
                return () => void (inside.awakeHolds -= 1);
            },
        },
    };
    return {
        ...device,
        inside,
        setConnected: network.set,
        setActive: foreground.set,
        tapReminder: () => openListeners.forEach(listener => listener()),
    };
}
