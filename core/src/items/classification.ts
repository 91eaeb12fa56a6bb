import type {ReferenceData, ReferenceItem} from '../reference';
import {type Clue, type ClueKind, cluesIn} from './clues';

/** Above zero speaks against food. */
const WEIGHTS: Record<ClueKind, number> = {
    nonFood: 9,
    nonFoodBrand: 7,
    nonFoodThing: 2,
    nonFoodHint: 2,
    sharedBrand: 1,
    nonFoodVague: 0.4,
    foodVague: -0.5,
    foodThing: -1,
    food: -3,
};
const HEAD_WEIGHTS: Partial<Record<ClueKind, number>> = {nonFoodThing: 3.5, foodThing: -2.5};
/** Soaps and pet foods list many foods, so more of them say no more. */
const MOST_FOR_FOOD = -4;
const DOSE = /\d ?(?:mg|mcg|µg|iu)\b/i;
const DOSE_WEIGHT = 4;

function isThing({kind}: Clue): boolean {
    return kind in HEAD_WEIGHTS;
}

function sum(weights: number[]): number {
    return weights.reduce((total, weight) => total + weight, 0);
}

/** For a name that is not in the reference. With nothing to go on, it is food. */
export function looksLikeFood(reference: ReferenceData, name: string): boolean {
    const clues = cluesIn(reference, name);
    const weights = clues.map(({kind}) => WEIGHTS[kind]);
    const head = clues.find(isThing);
    const against = sum(weights.filter(weight => weight > 0)) + (DOSE.test(name) ? DOSE_WEIGHT : 0);
    const forFood = Math.max(MOST_FOR_FOOD, sum(weights.filter(weight => weight < 0)));
    return against + forFood + ((head && HEAD_WEIGHTS[head.kind]) ?? 0) <= 0;
}

/** The aisle of a name's head noun, on the side of the shop where the name belongs. */
export function guessAisle(reference: ReferenceData, name: string): ReferenceItem['aisle'] | undefined {
    const isFood = looksLikeFood(reference, name);
    if (isFood && /^frozen /i.test(name)) {
        return 'frozen';
    }
    if (isFood && /^(?:canned|tinned) /i.test(name)) {
        return 'canned';
    }
    return cluesIn(reference, name).find(({item}) => item?.isFood === isFood)?.item?.aisle;
}
