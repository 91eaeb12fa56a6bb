import {afterEach, beforeEach} from 'vitest';
import {callServer} from '../../../src/store';
import {simulateClock} from './clock';
import {TestPhone} from './TestPhone';

export const MUM = 'mum@example.com';
export const DAD = 'dad@example.com';

export async function signedInPhone(server, email) {
    const phone = new TestPhone(server);
    await phone.launch();
    await phone.signIn(email);
    return phone;
}

/** A phone for each email, all in one home that the first owns. */
export async function household(server, emails) {
    const owner = await signedInPhone(server, emails[0]);
    await owner.run(callServer(api => api.createHome('Our home')));
    const {value} = await owner.run(callServer(api => api.createInvite()));
    const phones = [owner];
    for (const email of emails.slice(1)) {
        const phone = await signedInPhone(server, email);
        await phone.run(callServer(api => api.joinHome(value.invite.code)));
        phones.push(phone);
    }
    return phones;
}

/** Gives each test a new server with Mum's and Dad's phones in one home. */
export function eachTestWithHome(startServer, receive) {
    let server, phones;
    simulateClock();
    beforeEach(async () => {
        server = await startServer();
        phones = await household(server, [MUM, DAD]);
        receive(server, ...phones);
    });
    afterEach(async () => {
        phones.forEach(phone => phone.kill());
        await server.close();
    });
}
