import {useEffect, useLayoutEffect, useMemo, useRef, useState} from 'react';

const SETTLE_MS = 1500;

export interface Hold {
    /** Holds until the tapping stops. */
    touch: () => void;
    /** Holds until `lift`, however long that takes. */
    press: () => void;
    lift: () => void;
    /** Ends the hold at once, for a change that the user asked to see. */
    release: () => void;
}

/** The value as it was when a finger came down, until the tapping stops. This keeps rows from moving under it. */
export function useSteady<Value>(live: Value): [Value, Hold] {
    const [held, setHeld] = useState<Value>();
    const shown = useRef(live);
    useLayoutEffect(() => {
        shown.current = held ?? live;
    });

    const hold = useMemo((): Hold => {
        let timer: ReturnType<typeof setTimeout> | undefined;
        let isDown = false;

        function release(): void {
            clearTimeout(timer);
            isDown = false;
            setHeld(undefined);
        }
        function holdFor(ms: number | undefined): void {
            clearTimeout(timer);
            timer = ms === undefined ? undefined : setTimeout(release, ms);
            setHeld(shown.current);
        }
        return {
            touch: () => holdFor(isDown ? undefined : SETTLE_MS),
            press() {
                isDown = true;
                holdFor(undefined);
            },
            lift() {
                if (isDown) {
                    isDown = false;
                    holdFor(SETTLE_MS);
                }
            },
            release,
        };
    }, []);
    useEffect(() => hold.release, [hold]);

    return [held ?? live, hold];
}
