import {launch} from '../src/launch';
import {createDevice} from '../src/services/device/createDevice';
import {preventIdleFlings} from './flings';
import {adaptKeyboard} from './keyboard';
import {mountNavigation} from './navigation/mount';
import {takeUpdates} from './updates';

launch(createDevice());
mountNavigation(document.getElementById('root')!);
adaptKeyboard();
takeUpdates();
preventIdleFlings();
