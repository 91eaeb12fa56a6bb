/** The one spelling under which a unit is stored and compared; null for no unit. */
export function canonicalUnit(unit: string | null): string | null {
    return unit?.trim().toLowerCase() || null;
}
