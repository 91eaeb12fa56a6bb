import {useMemo, useSyncExternalStore} from 'react';
import {Navigation} from 'react-native-navigation';
import type {ScreenName, ScreenProps} from '../../screens/register';
import {useScreenScope} from './context';
import {barIcons} from './icons';
import {CLOSE_BUTTON, closeScreen} from './leaving';
import {barButtonStyle} from './options';

type Open = <Name extends ScreenName>(
    name: Name,
    ...props: object extends ScreenProps<Name> ? [props?: ScreenProps<Name>] : [props: ScreenProps<Name>]
) => void;

interface Navigator {
    push: Open;
    openModal: Open;
    /** Pops this screen, or dismisses it if it was opened as a modal. */
    close: () => void;
}

export function useNavigation(): Navigator {
    const scope = useScreenScope();
    return useMemo(
        () => ({
            push: (name, ...[passProps]) => void Navigation.push(scope.componentId, {component: {name, passProps}}),
            openModal: (name, ...[props]) => {
                const label = {text: 'Close', accessibilityLabel: 'Close'};
                const leftButtons = [{...barButtonStyle, ...label, id: CLOSE_BUTTON, icon: barIcons.close}];
                const component = {name, passProps: {...props, isModal: true}, options: {topBar: {leftButtons}}};
                void Navigation.showModal({stack: {children: [{component}]}});
            },
            close: () => closeScreen(scope),
        }),
        [scope],
    );
}

/** False while another tab, a pushed screen or a full-screen modal hides this screen. */
export function useIsVisible(): boolean {
    const {componentId, visibility} = useScreenScope();
    return useSyncExternalStore(visibility.subscribe, () => visibility.has(componentId));
}
