import type {ReactElement} from 'react';
import {View} from 'react-native';
import {makeStyles} from '../styles';

/** Drawn, because the browser's switch is an input and would be a second control inside its row. */
export function Toggle({isOn}: {isOn: boolean}): ReactElement {
    const styles = useStyles();
    return (
        <View style={[styles.track, isOn && styles.on]}>
            <View style={styles.thumb} />
        </View>
    );
}

const useStyles = makeStyles(colors => ({
    track: {width: 46, padding: 2, borderRadius: 14, backgroundColor: colors.outline},
    on: {alignItems: 'flex-end', backgroundColor: colors.accent},
    thumb: {width: 24, height: 24, borderRadius: 12, backgroundColor: colors.onFill},
}));
