import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {sizes, useColors, type ColorName} from '../styles';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

const kinds = {
    primary: {fill: 'accent', ink: 'onAccent'},
    secondary: {fill: 'accentTint', ink: 'accent'},
    danger: {fill: 'red', ink: 'onFill'},
    plain: {fill: undefined, ink: 'accent'},
    plainDanger: {fill: undefined, ink: 'danger'},
} satisfies Record<string, {fill?: ColorName; ink: ColorName}>;

interface Props extends Omit<TouchableProps, 'children'> {
    title: string;
    kind?: keyof typeof kinds;
    icon?: IconName;
    /** Smaller words for actions inside a row. The target stays as tall. */
    compact?: boolean;
    /** Shows a spinner and ignores presses, but keeps the focus. */
    busy?: boolean;
}

export function Button({title, kind = 'primary', icon, compact, busy, onPress, style, ...rest}: Props): ReactElement {
    const colors = useColors();
    const {fill, ink} = kinds[kind];
    return (
        <Touchable
            {...rest}
            aria-busy={busy}
            onPress={busy ? undefined : onPress}
            style={[styles.button, compact && styles.compact, fill && {backgroundColor: colors[fill]}, style]}>
            {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
            {!busy && icon && <Icon name={icon} size={compact ? 16 : 20} color={ink} />}
            <Text variant={compact ? 'label' : 'strong'} color={ink} style={styles.title}>
                {title}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: sizes.gap,
        minHeight: sizes.target,
        minWidth: sizes.target,
        paddingHorizontal: sizes.gutter,
        paddingVertical: 4,
        borderRadius: sizes.radius,
    },
    compact: {gap: 4, paddingHorizontal: sizes.gap},
    title: {flexShrink: 1, textAlign: 'center'},
});
