/** Passes on the first value, and after it only values that differ from the last. */
export function changesOnly(listener: (value: boolean) => void): (value: boolean) => void {
    let last: boolean | undefined;
    return value => {
        if (value !== last) {
            last = value;
            listener(value);
        }
    };
}
