import type {Settings} from '../settings';

export const isAllowed = ({ALLOWED_EMAILS}: Settings, email: string): boolean =>
    ALLOWED_EMAILS?.some(allowed => (allowed.startsWith('@') ? email.endsWith(allowed) : email === allowed)) ?? true;
