import {
    MaterialDesignIcons,
    type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';
import {useColors, type ColorName} from '../styles';

/** Write names out whole: the web build keeps only the glyphs that it finds quoted in the source. */
export type IconName = MaterialDesignIconsIconName;

interface Props {
    name: IconName;
    size?: number;
    color?: ColorName;
}

/** A picture only: screen readers skip it, so the words must be beside it or on its button. */
export function Icon({name, size = 24, color = 'muted'}: Props): ReactElement {
    return <MaterialDesignIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
