import type {ReactElement} from 'react';
import {View} from 'react-native';
import {fonts, makeStyles, sizes} from '../styles';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props<Value> {
    /** Names the group for screen readers. */
    label: string;
    options: readonly {value: Value; title: string}[];
    value: Value;
    onChange: (value: Value) => void;
}

export function Segments<Value>({label, options, value, onChange}: Props<Value>): ReactElement {
    const styles = useStyles();
    return (
        <View role="radiogroup" aria-label={label} style={styles.group}>
            {options.map(option => {
                const isChosen = option.value === value;
                return (
                    <Touchable
                        key={option.title}
                        role="radio"
                        aria-checked={isChosen}
                        onPress={() => onChange(option.value)}
                        style={[styles.segment, isChosen && styles.chosen]}>
                        <Text variant="control" color={isChosen ? 'onAccent' : 'text'} style={styles.title}>
                            {option.title}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const useStyles = makeStyles(colors => ({
    group: {flexDirection: 'row', borderRadius: sizes.radius, backgroundColor: colors.section},
    segment: {flex: 1, minHeight: sizes.target, justifyContent: 'center', padding: 4, borderRadius: sizes.radius},
    chosen: {backgroundColor: colors.accent},
    title: {fontFamily: fonts.semiBold, textAlign: 'center'},
}));
