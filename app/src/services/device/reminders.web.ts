import type {Reminders} from './types';

/** A closed page cannot wake itself, so a browser has no reminders. */
export function createReminders(): Reminders {
    return {
        permission: async () => 'unsupported',
        ask: async () => 'unsupported',
        scheduledIds: async () => [],
        schedule: async () => {},
        cancel: async () => {},
        onOpen: () => () => {},
    };
}
