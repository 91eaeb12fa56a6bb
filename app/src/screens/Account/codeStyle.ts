import type {TextStyle} from 'react-native';
import {fonts} from '../../styles';

/** Codes are read and copied one character at a time. */
export const codeStyle: TextStyle = {fontFamily: fonts.semiBold, fontSize: 20, letterSpacing: 2};
