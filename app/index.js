// First, because Hermes has no crypto.getRandomValues and every new id needs it.
import 'react-native-get-random-values';
import {launch} from './src/launch';
import {createDevice} from './src/services/device/createDevice';
import {followTimeZone} from './src/services/device/timeZone';

followTimeZone();
launch(createDevice());
