/**
 * Chrome ends a quick swipe with a fling even where nothing scrolls, and then spends the next tap on stopping it, so
 * Undo would not respond. Claiming the moves that belong to one of our gestures prevents the fling.
 */
export function preventIdleFlings(): void {
    let start: Touch | undefined;
    addEventListener('touchstart', ({touches}) => (start = touches[0]), {passive: true});
    addEventListener(
        'touchmove',
        event => {
            const touch = event.touches[0];
            const leftToBrowser = (event.target as Element).closest<HTMLElement>('[style*="touch-action"]')?.style
                .touchAction;
            const isSideways =
                start && touch && Math.abs(touch.clientX - start.clientX) > Math.abs(touch.clientY - start.clientY);
            if (event.cancelable && (leftToBrowser === 'none' || (leftToBrowser === 'pan-y' && isSideways))) {
                event.preventDefault();
            }
        },
        {passive: false},
    );
}
