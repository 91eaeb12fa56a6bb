export {BUNDLED_REFERENCE} from './bundled';
export {AISLES, type ReferenceData, type ReferenceItem, referenceSchema} from './schema';
