import type {CodeSender} from './auth/mail';
import type {Database} from './database/Database';
import type {Settings} from './settings';
import type {Waiters} from './sync/Waiters';

/** What every part of one running server shares. */
export interface Context {
    settings: Settings;
    database: Database;
    waiters: Waiters;
    codeSender: CodeSender;
    /** Milliseconds since 1970. */
    now: () => number;
    log: (line: string) => void;
}
