import {createHash} from 'node:crypto';

export const hashOf = (...parts: string[]): string => createHash('sha256').update(parts.join('\n')).digest('base64url');
