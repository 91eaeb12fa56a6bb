import {once} from 'node:events';
import {createSampleHome} from './support/sampleHome';
import {ServerProcess} from './support/ServerProcess';

const {PORT, HOST} = process.env;

new ServerProcess({PORT, HOST})
    .run(async server => {
        await createSampleHome(server);
        console.log(`The demo is running at ${server.url}`);
        console.log('Sign in as mum@example.com, and in a private window as dad@example.com. Codes appear here.');
        console.log('Ctrl-C stops the demo and deletes its data.');
        await once(server.events.on('line', console.log), 'exit');
    })
    .catch((error: Error) => {
        console.error(error.message);
        process.exitCode = 1;
    });
