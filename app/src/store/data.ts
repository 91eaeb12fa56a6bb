import {
    applyEdit,
    type ChangeResult,
    Draft,
    NO_ROWS,
    type PendingChange,
    readerOf,
    type SyncPage,
    TABLES,
    type Tables,
    withUpdates,
    type Write,
} from '@kitchen/core';
import {createAction, type UnknownAction} from '@reduxjs/toolkit';

export interface QueuedChange {
    change: PendingChange;
    /** The home that it was made in. */
    homeId: string | null;
    order: number;
}

export interface LostEdit {
    change: PendingChange;
    result: ChangeResult;
}

/** What is kept on the device for one user. */
export interface UserData {
    /** The server's rows as of `cursor`. */
    confirmed: Tables;
    cursor?: string;
    queue: readonly QueuedChange[];
    lostEdits: readonly LostEdit[];
}

export interface DataState extends UserData {
    userId?: string;
    /** The confirmed rows with the queue replayed on top. */
    visible: Tables;
    pendingIds: ReadonlySet<string>;
}

const NO_IDS: ReadonlySet<string> = new Set();

export const NO_USER_DATA: UserData = {confirmed: NO_ROWS, queue: [], lostEdits: []};
const SIGNED_OUT: DataState = {...NO_USER_DATA, visible: NO_ROWS, pendingIds: NO_IDS};

export const userOpened = createAction<UserData & {userId: string}>('data/userOpened');
export const userClosed = createAction('data/userClosed');
export const changesQueued = createAction<{queued: QueuedChange[]; writes: Write[]}>('data/changesQueued');
/** Changes that another browser tab saved. */
export const changesAdopted = createAction<QueuedChange[]>('data/changesAdopted');
/** Rows and the changes that they settle arrive as one step, so nothing flicks back or counts twice. */
export const synced = createAction<{pages: SyncPage[]; settledIds: string[]; lostEdits: LostEdit[]}>('data/synced');
/** Marks the data as new, so that a save that failed is tried again. */
export const saveRetried = createAction('data/saveRetried');
export const dismissLostEdit = createAction<string>('data/dismissLostEdit');

function withPage(tables: Tables, {reset, rows, removed}: SyncPage): Tables {
    const updates = TABLES.flatMap(table => [
        ...(removed[table] ?? []).map(id => ({table, id})),
        ...(rows[table] ?? []).map(after => ({table, id: after.id, after})),
    ]);
    return withUpdates(reset ? NO_ROWS : tables, updates);
}

function withWrites(state: DataState, writes: Write[]): DataState {
    const pendingIds =
        writes.length > 0 ? new Set([...state.pendingIds, ...writes.map(({id}) => id)]) : state.pendingIds;
    return {...state, visible: withUpdates(state.visible, writes), pendingIds};
}

function replayed(state: DataState): DataState {
    const {userId = '', confirmed, queue} = state;
    const draft = new Draft(readerOf(confirmed));
    for (const {change, homeId} of queue) {
        draft.include(applyEdit(draft, {userId, homeId, now: change.createdAt}, change.id, change).writes);
    }
    return withWrites({...state, visible: confirmed, pendingIds: NO_IDS}, draft.writes);
}

// A plain reducer: Immer would walk tables of thousands of rows on every tap.
export function dataReducer(state: DataState = SIGNED_OUT, action: UnknownAction): DataState {
    if (userOpened.match(action)) {
        return replayed({...SIGNED_OUT, ...action.payload});
    }
    if (userClosed.match(action)) {
        return SIGNED_OUT;
    }
    if (changesQueued.match(action)) {
        return withWrites({...state, queue: [...state.queue, ...action.payload.queued]}, action.payload.writes);
    }
    if (changesAdopted.match(action)) {
        return replayed({...state, queue: [...state.queue, ...action.payload].sort((a, b) => a.order - b.order)});
    }
    if (synced.match(action)) {
        const {pages, settledIds, lostEdits} = action.payload;
        const settled = new Set(settledIds);
        return replayed({
            ...state,
            confirmed: pages.reduce(withPage, state.confirmed),
            cursor: pages[pages.length - 1]?.cursor,
            queue: settled.size > 0 ? state.queue.filter(({change}) => !settled.has(change.id)) : state.queue,
            lostEdits: lostEdits.length > 0 ? [...state.lostEdits, ...lostEdits] : state.lostEdits,
        });
    }
    if (dismissLostEdit.match(action)) {
        return {...state, lostEdits: state.lostEdits.filter(({change}) => change.id !== action.payload)};
    }
    return saveRetried.match(action) ? {...state} : state;
}
