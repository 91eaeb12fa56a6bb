import Config from 'react-native-config';

export function readDefaultServer(): string {
    return Config.SERVER_URL?.trim() ?? '';
}
