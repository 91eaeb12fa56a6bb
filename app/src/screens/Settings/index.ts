import {SettingsList} from './List';

export const screens = {
    'Settings/List': () => SettingsList,
};
