import {INVITE_LENGTH} from '@kitchen/core';

const CODE_IN_INVITATION = new RegExp(`invite code\\s+(\\w{${INVITE_LENGTH}})\\s*$`);

export function invitation(homeName: string, server: string, code: string): string {
    return `Join “${homeName}” on Shared Kitchen. Sign in at ${server} and enter the invite code ${code}`;
}

/** People paste the whole message that they were sent. No code has a 0 or a 1, so those are misread letters. */
export function inviteCodeIn(text: string): string {
    return CODE_IN_INVITATION.exec(text)?.[1] ?? text.replace(/0/g, 'O').replace(/1/g, 'I');
}
