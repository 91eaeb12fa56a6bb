export function lazy<Value>(build: () => Value): () => Value {
    let value: Value | undefined;
    return () => (value ??= build());
}

/** Builds once for each object, and keeps the result no longer than the object. */
export function oncePer<Key extends object, Value>(build: (key: Key) => Value): (key: Key) => Value {
    const values = new WeakMap<Key, Value>();
    return key => {
        let value = values.get(key);
        if (value === undefined) {
            value = build(key);
            values.set(key, value);
        }
        return value;
    };
}
