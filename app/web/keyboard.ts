const TOGGLES = '[role=checkbox], [role=radio], [role=switch]';

export function adaptKeyboard(): void {
    // react-native-web lets Space press buttons only.
    addEventListener('keydown', event => {
        if (event.key === ' ' && event.target instanceof HTMLElement && event.target.matches(TOGGLES)) {
            event.preventDefault();
            event.target.click();
        }
    });

    // Safari lays its keyboard over the page instead of shrinking it.
    const viewport = window.visualViewport;
    const fit = (): void => {
        if (viewport?.scale === 1) {
            const covered = document.documentElement.clientHeight - viewport.height - viewport.offsetTop;
            document.body.style.setProperty('--visible-top', `${viewport.offsetTop}px`);
            document.body.style.setProperty('--keyboard', `${Math.max(0, covered)}px`);
        }
    };
    viewport?.addEventListener('resize', fit);
    viewport?.addEventListener('scroll', fit);
}
