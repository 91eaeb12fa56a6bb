import fc from 'fast-check';
import {failure, LOGIN_PAGE, never, sleep} from '../support/wire';

const cut = () => Promise.reject(new TypeError('Network request failed'));

/** What the network may do to one call. Delays reach past the phone's timeout, so calls also overtake each other. */
const FAULTS = {
    dropRequest: () => never(),
    refuseConnection: cut,
    dropReply: deliver => deliver().then(never),
    cutReply: deliver => deliver().then(cut),
    delayRequest: (deliver, milliseconds) => sleep(milliseconds).then(deliver),
    delayReply: (deliver, milliseconds) => deliver().then(answer => sleep(milliseconds).then(() => answer)),
    duplicate(deliver, milliseconds) {
        sleep(milliseconds)
            .then(deliver)
            .catch(() => {});
        return deliver();
    },
    gatewayError: deliver => deliver().then(() => failure(503, 'unavailable', 'Try again later')),
    loginPage: async () => LOGIN_PAGE,
};

export const LONGEST_DELAY = 20_000;

const fault = fc.record({
    name: fc.constantFrom(...Object.keys(FAULTS)),
    milliseconds: fc.integer({min: 0, max: LONGEST_DELAY}),
});

/** The fate of each call in turn, round and round. Null lets a call through. */
export const weather = fc.array(fc.option(fault, {freq: 2}), {minLength: 1, maxLength: 25, size: 'max'});

export function faultyLine(fates) {
    let calls = 0;
    return (_call, deliver) => {
        const fate = fates[calls++ % fates.length];
        return fate ? FAULTS[fate.name](deliver, fate.milliseconds) : deliver();
    };
}
