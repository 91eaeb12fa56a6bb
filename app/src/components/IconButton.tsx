import type {ReactElement} from 'react';
import {View} from 'react-native';
import {makeStyles, sizes, type ColorName} from '../styles';
import {Icon, type IconName} from './Icon';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
    icon: IconName;
    /** What a screen reader says. */
    label: string;
    color?: ColorName;
    /** Draws a tinted disc behind the icon. */
    tinted?: boolean;
}

export function IconButton({icon, label, color = 'accent', tinted, style, ...rest}: Props): ReactElement {
    const styles = useStyles();
    return (
        <Touchable {...rest} aria-label={label} style={[styles.target, style]}>
            {tinted && <View style={styles.disc} />}
            <Icon name={icon} size={tinted ? 20 : 24} color={color} />
        </Touchable>
    );
}

const useStyles = makeStyles(colors => ({
    target: {
        width: sizes.target,
        height: sizes.target,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: sizes.target / 2,
    },
    disc: {position: 'absolute', width: 38, height: 38, borderRadius: 19, backgroundColor: colors.accentTint},
}));
