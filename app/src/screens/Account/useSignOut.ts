import {recipeIdOf, waitingKey} from '../../services/photos/keys';
import {type AppState, selectIsOffline, selectLostEdits, selectWaitingCount, signOut} from '../../store';
import {confirm} from '../../utils/navigation';
import {useScreenScope} from '../../utils/navigation/context';

/** Photos, and typing that lost a conflict, wait outside the queue. */
function countUnsent(state: AppState, storedKeys: string[]): number {
    const photos = storedKeys.filter(key => key === waitingKey(state, recipeIdOf(key)));
    return selectWaitingCount(state) + selectLostEdits(state).length + photos.length;
}

function warning(waiting: number, isOffline: boolean): string | undefined {
    if (waiting === 1) {
        return '1 change has not been sent yet. Signing out now loses it.';
    }
    if (waiting > 1) {
        return `${waiting} changes have not been sent yet. Signing out now loses them.`;
    }
    return isOffline ? 'Your lists leave this device, and you cannot sign in again until you are online.' : undefined;
}

/** Asks first only when signing in again would not bring everything back. */
export function useSignOut(): () => Promise<void> {
    const {store, device} = useScreenScope();
    return async () => {
        // Broken storage must not keep anyone signed in.
        const keys = await device.storage.keys().catch(() => []);
        const message = warning(countUnsent(store.getState(), keys), selectIsOffline(store.getState()));
        const question = {title: 'Sign out?', confirm: 'Sign out anyway', cancel: 'Stay signed in', destructive: true};
        if (!message || (await confirm({...question, message}))) {
            await store.dispatch(signOut());
        }
    };
}
