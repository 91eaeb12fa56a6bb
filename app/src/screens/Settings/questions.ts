import type {Home, User} from '@kitchen/core';
import type {Question} from '../../utils/navigation/overlays';

const LEAVING =
    'You lose its grocery list, kitchen and planner, and need an invite code to come back. ' +
    'You keep your recipes, which become private.';

export const askToRemove = ({displayName}: User): Question => ({
    title: `Remove ${displayName}?`,
    message:
        'They lose this home at once. They keep their recipes, which become private; meals planned from those keep ' +
        'only the name. All invite codes are revoked.',
    confirm: 'Remove member',
    destructive: true,
});

export const askToTransfer = ({displayName}: User): Question => ({
    title: `Make ${displayName} the owner?`,
    message:
        'You stay as a member. Only they will be able to invite and remove people, or delete the home. ' +
        'Your invite codes stop working.',
    confirm: 'Transfer ownership',
});

export const askToLeave = ({name}: Home, successor?: User): Question => ({
    title: `Leave ${name}?`,
    message: successor ? `${successor.displayName} becomes the owner. ${LEAVING}` : LEAVING,
    confirm: 'Leave',
    destructive: true,
});

export const askToDelete = ({name}: Home): Question => ({
    title: `Delete ${name}?`,
    message:
        'Its grocery list, kitchen and planner are deleted for everyone, and cannot be brought back. ' +
        'No recipe is deleted: shared ones become private.',
    confirm: 'Delete for everyone',
    destructive: true,
});

export const askToRevoke = (code: string): Question => ({
    title: `Revoke ${code}?`,
    message: 'Nobody can join with it any more. Those who already joined stay.',
    confirm: 'Revoke code',
    destructive: true,
});

export const ASK_TO_SIGN_OUT_OTHERS: Question = {
    title: 'Sign out other devices?',
    message: 'Every other phone and browser is signed out of your account as soon as it connects. This one stays.',
    confirm: 'Sign them out',
    destructive: true,
};
