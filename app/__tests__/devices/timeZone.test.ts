import {bootPhone} from './bootPhone';

const BERLIN = -60;
const NEW_YORK = 300;

/** A stand-in for Hermes, which remembers the offset of the 32 days that it read last. */
function flyWithAppRunning() {
    let systemOffset = BERLIN;
    const remembered = new Map<string, number>();
    jest.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function (this: Date) {
        const day = this.toISOString().slice(0, 10);
        const offset = remembered.get(day) ?? systemOffset;
        remembered.delete(day);
        remembered.set(day, offset);
        [...remembered.keys()].slice(0, -32).forEach(oldest => remembered.delete(oldest));
        return offset;
    });
    const {AppState} = bootPhone('ios');
    require('../../src/services/device/timeZone').followTimeZone();
    new Date().getTimezoneOffset();
    systemOffset = NEW_YORK;
    return AppState;
}

beforeEach(() => jest.useFakeTimers({now: Date.parse('2027-01-06T12:00Z')}));
afterEach(() => {
    jest.restoreAllMocks();
    jest.useRealTimers();
});

test('dates are in the new zone when the app comes back into view', () => {
    const [, change] = flyWithAppRunning().addEventListener.mock.calls[0];
    expect(new Date().getTimezoneOffset()).toBe(BERLIN);
    change('active');
    expect(new Date().getTimezoneOffset()).toBe(NEW_YORK);
});

test('dates are in the new zone within a minute while the app stays in view', () => {
    flyWithAppRunning();
    expect(new Date().getTimezoneOffset()).toBe(BERLIN);
    jest.advanceTimersByTime(60_000);
    expect(new Date().getTimezoneOffset()).toBe(NEW_YORK);
});
