import type {ReactElement, ReactNode} from 'react';
import {Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
    children?: ReactNode;
    style?: StyleProp<ViewStyle>;
    /** Replaces the fade that shows a press. */
    pressedStyle?: StyleProp<ViewStyle>;
}

/** The base of every control: a button that shows when it is pressed or disabled. */
export function Touchable({style, pressedStyle = styles.pressed, ...rest}: TouchableProps): ReactElement {
    return (
        <Pressable
            role="button"
            {...rest}
            style={({pressed}) => [style, pressed && pressedStyle, rest.disabled && styles.disabled]}
        />
    );
}

const styles = StyleSheet.create({pressed: {opacity: 0.6}, disabled: {opacity: 0.45}});
