import {AddHome} from './AddHome';
import {HomeSetup} from './HomeSetup';
import {SignIn} from './SignIn';

export const screens = {
    'Account/SignIn': () => SignIn,
    'Account/HomeSetup': () => HomeSetup,
    'Account/AddHome': () => AddHome,
};
