const isGroup = (value: unknown): value is Record<string, unknown> =>
    typeof value === 'object' && value !== null && !Array.isArray(value);

/** Groups of options merge; anything else, a list of buttons included, replaces what was there. */
export function combineOptions<T extends object>(base: T, added: T): T {
    const combined = {...base} as Record<string, unknown>;
    for (const [key, value] of Object.entries(added)) {
        const old = combined[key];
        combined[key] = isGroup(old) && isGroup(value) ? combineOptions(old, value) : value;
    }
    return combined as T;
}
