import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '../../components';
import {makeStyles} from '../../styles';

function initialsOf(name: string): string {
    const letters = name.split(' ').map(([first]) => first);
    return letters.slice(0, 2).join('').toUpperCase();
}

export function Avatar({name, large}: {name: string; large?: boolean}): ReactElement {
    const styles = useStyles();
    return (
        <View aria-hidden style={[styles.avatar, large && styles.large]}>
            <Text allowFontScaling={false} variant={large ? 'title' : 'label'} color={large ? 'onAccent' : 'accent'}>
                {initialsOf(name)}
            </Text>
        </View>
    );
}

const useStyles = makeStyles(colors => ({
    avatar: {
        width: 36,
        height: 36,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 32,
        backgroundColor: colors.accentTint,
    },
    large: {width: 64, height: 64, marginVertical: 8, backgroundColor: colors.accent},
}));
