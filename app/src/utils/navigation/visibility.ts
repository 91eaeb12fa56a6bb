import {Navigation} from 'react-native-navigation';

export interface Visibility {
    has: (componentId: string) => boolean;
    subscribe: (listener: () => void) => () => void;
}

/** Watches from launch, because a screen can appear before its own effects have run. */
export function trackVisibility(): Visibility {
    const visible = new Set<string>();
    const listeners = new Set<() => void>();
    Navigation.events().registerComponentDidAppearListener(({componentId}) => {
        visible.add(componentId);
        listeners.forEach(listener => listener());
    });
    Navigation.events().registerComponentDidDisappearListener(({componentId}) => {
        visible.delete(componentId);
        listeners.forEach(listener => listener());
    });
    return {
        has: componentId => visible.has(componentId),
        subscribe: listener => {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
