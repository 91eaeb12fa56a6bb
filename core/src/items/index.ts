export {isReferenceName, referenceItemById} from './bundledItems';
export {createItemIndex, type ItemIndex} from './itemIndex';
export type {ItemChoice, KnownItem} from './matcher';
export * from './names';
export {isTapWater} from './preparation';
