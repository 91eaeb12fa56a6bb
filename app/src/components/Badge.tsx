import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors, type ColorName} from '../styles';
import {Text} from './Text';

const tones = {
    red: {fill: 'red', ink: 'onFill'},
    amber: {fill: 'amber', ink: 'onAmber'},
    green: {fill: 'successTint', ink: 'success'},
    blue: {fill: 'accentTint', ink: 'accent'},
    grey: {fill: 'section', ink: 'muted'},
} satisfies Record<string, {fill: ColorName; ink: ColorName}>;

export type BadgeTone = keyof typeof tones;

export function Badge({text, tone}: {text: string; tone: BadgeTone}): ReactElement {
    const {fill, ink} = tones[tone];
    return (
        <View testID={`${tone}-badge`} style={[styles.badge, {backgroundColor: useColors()[fill]}]}>
            <Text variant="label" color={ink} style={styles.text}>
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {paddingHorizontal: 10, paddingVertical: 2, borderRadius: 12},
    text: {fontSize: 12},
});
