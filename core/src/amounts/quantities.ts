export const MAX_QUANTITY = 99_999.99;

/** Quantities keep two places, so that 0.1 + 0.2 is 0.3. */
export function roundQuantity(quantity: number): number {
    return Math.round(Number((quantity * 100).toPrecision(12))) / 100;
}
