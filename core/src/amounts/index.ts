export {formatAmount, readAmount, stepAmount} from './fields';
export * from './quantities';
export {canonicalUnit, COMMON_UNITS, convertQuantity} from './units';
