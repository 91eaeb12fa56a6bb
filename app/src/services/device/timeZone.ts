import {AppState} from 'react-native';

const MINUTE_MS = 60_000;
/** More than the 32 spans of time whose offset Hermes remembers. */
const YEARS_TO_READ = 40;

/**
 * Hermes keeps the zone that it started in, and React Native never calls its `resetTimezoneCache`. It does ask the
 * system about a moment that it does not remember, so reading enough distant ones pushes the old zone out.
 */
function forgetTimeZone(): void {
    for (let year = 0; year < YEARS_TO_READ; year++) {
        new Date(Date.UTC(1971 + year, 0)).getTimezoneOffset();
    }
    // The read that finds a new zone still answers in the old one, so spend it here.
    new Date().getTimezoneOffset();
}

/** Keeps `Date` in the phone's zone. Call it before the app starts, so that it hears of the foreground first. */
export function followTimeZone(): void {
    AppState.addEventListener('change', forgetTimeZone);
    setInterval(forgetTimeZone, MINUTE_MS);
}
