import {DeleteAccount} from './DeleteAccount';
import {SettingsList} from './List';
import {RenameHome, RenameUser} from './Rename';

export const screens = {
    'Settings/List': () => SettingsList,
    'Settings/RenameUser': () => RenameUser,
    'Settings/RenameHome': () => RenameHome,
    'Settings/DeleteAccount': () => DeleteAccount,
};
