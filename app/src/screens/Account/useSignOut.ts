import {selectIsOffline, selectWaitingCount, signOut, useAppDispatch, useAppSelector} from '../../store';
import {confirm} from '../../utils/navigation';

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
    const dispatch = useAppDispatch();
    const message = useAppSelector(state => warning(selectWaitingCount(state), selectIsOffline(state)));
    return async () => {
        const question = {title: 'Sign out?', confirm: 'Sign out anyway', cancel: 'Stay signed in', destructive: true};
        if (!message || (await confirm({...question, message}))) {
            await dispatch(signOut());
        }
    };
}
