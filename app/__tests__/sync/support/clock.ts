import {setImmediate as nextTurn} from 'node:timers/promises';
import {afterEach, beforeEach, vi} from 'vitest';

export const SECOND = 1000;
export const HOUR = 3600 * SECOND;
export const START = new Date('2027-03-10T12:00:00Z');

/** A waiting poll takes the server a few turns of the event loop to answer, with no work that we could watch. */
const QUIET_TURNS = 3;

let running = 0;
let quietTurns = 0;

export function simulateClock() {
    beforeEach(() => void vi.useFakeTimers({now: START, toFake: ['setTimeout', 'clearTimeout', 'Date']}));
    afterEach(() => void vi.useRealTimers());
}

export function noteActivity() {
    quietTurns = 0;
}

/** The clock stands still while this real work runs. */
export async function holdClock(work) {
    running += 1;
    try {
        return await work;
    } finally {
        running -= 1;
        noteActivity();
    }
}

/** Lets everything happen that needs no time to pass. */
export async function settle() {
    noteActivity();
    while (running > 0 || quietTurns++ < QUIET_TURNS) {
        await nextTurn();
    }
}

/** Runs the clock, timer by timer, until the condition holds or the time is up. */
export async function passUntil(isDone, milliseconds) {
    let isOver = false;
    const timer = setTimeout(() => (isOver = true), milliseconds);
    await settle();
    while (!isOver && !isDone()) {
        vi.advanceTimersToNextTimer();
        await settle();
    }
    clearTimeout(timer);
}

export const pass = milliseconds => passUntil(() => false, milliseconds);

/** Awaits something that may need the clock to move. */
export async function finish(promise) {
    let isDone = false;
    const note = () => (isDone = true);
    promise.then(note, note);
    await passUntil(() => isDone, 120 * SECOND);
    return isDone ? promise : Promise.reject(new Error('Still waiting after two minutes'));
}

/** Moves the date on without running the timers in between, as for a phone in a pocket. */
export function skip(milliseconds) {
    vi.setSystemTime(Date.now() + milliseconds);
}
