export {isReferenceName, referenceItemById} from './bundledItems';
export {createItemIndex, type ItemIndex} from './itemIndex';
export type {ItemChoice, KnownItem} from './matcher';
export {catalogItemIdOf, nameKeyOf, tidyName} from './names';
export {isTapWater} from './preparation';
