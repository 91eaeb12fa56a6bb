export {formatAmount, readAmount, stepAmount} from './fields';
export * from './quantities';
export {canonicalUnit, MAX_UNIT_LENGTH, COMMON_UNITS, convertQuantity} from './units';
