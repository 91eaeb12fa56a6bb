export {type CheckedLine, checkIngredients} from './coverage';
export * from './needs';
export {scaleIngredients} from './quantities';
