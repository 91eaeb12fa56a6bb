import {useEffect, useMemo, type ComponentType, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {SystemTheme} from '../../styles/theme';
import {ScreenContext, type Services} from '../../utils/navigation/context';
import {watchWaysOut} from '../../utils/navigation/leaving';

interface Props {
    componentId: string;
    isModal?: boolean;
}

/** Each native screen is a React root of its own, so each needs every provider. */
export function withProviders(Content: ComponentType, services: Services, isOverlay: boolean): ComponentType<Props> {
    return function ProvidedScreen({componentId, isModal = false, ...props}: Props): ReactElement {
        const scope = useMemo(
            () => ({...services, componentId, isModal, edits: {areUnsaved: false}}),
            [componentId, isModal],
        );
        useEffect(() => watchWaysOut(scope), [scope]);

        const content = <Content {...props} />;
        return (
            <Provider store={services.store}>
                <ScreenContext value={scope}>
                    <SystemTheme>
                        <SafeAreaProvider initialMetrics={initialWindowMetrics} style={isOverlay && styles.passThrough}>
                            {isOverlay ? (
                                content
                            ) : (
                                <GestureHandlerRootView style={styles.fill}>
                                    <KeyboardProvider>{content}</KeyboardProvider>
                                </GestureHandlerRootView>
                            )}
                        </SafeAreaProvider>
                    </SystemTheme>
                </ScreenContext>
            </Provider>
        );
    };
}

const styles = StyleSheet.create({fill: {flex: 1}, passThrough: {pointerEvents: 'box-none'}});
