import back from '../../../assets/icons/back.png';
import book from '../../../assets/icons/book.png';
import calendar from '../../../assets/icons/calendar.png';
import cart from '../../../assets/icons/cart.png';
import close from '../../../assets/icons/close.png';
import cog from '../../../assets/icons/cog.png';
import fridge from '../../../assets/icons/fridge.png';
import plus from '../../../assets/icons/plus.png';
import share from '../../../assets/icons/share.png';

/** The native bars take images, not glyphs. `assets/icons/draw.mjs` makes them. */
export const barIcons = {back, book, calendar, cart, close, cog, fridge, plus, share};
