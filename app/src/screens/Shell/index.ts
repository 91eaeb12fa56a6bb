import {Choose} from './Choose';
import {Confirm} from './Confirm';
import {Launch} from './Launch';
import {Toast} from './Toast';

export const screens = {
    Launch: () => Launch,
    'Overlay/Choose': () => Choose,
    'Overlay/Confirm': () => Confirm,
    'Overlay/Toast': () => Toast,
};
