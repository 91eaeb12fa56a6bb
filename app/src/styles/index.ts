export {makeStyles, useColors} from './theme';
export {fonts, sizes, type ColorName} from './tokens';
