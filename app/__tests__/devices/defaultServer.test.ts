import {bootPhone} from './bootPhone';

test.each([
    [{SERVER_URL: 'https://kitchen.example.com '}, 'https://kitchen.example.com'],
    [{}, ''],
])('a build with the settings %j offers the server "%s"', (config, server) => {
    bootPhone('ios', {RNCConfigModule: {getConfig: () => ({config})}});
    expect(require('../../src/services/device/defaultServer').readDefaultServer()).toBe(server);
});
