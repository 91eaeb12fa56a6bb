import type {ReactElement} from 'react';
import {View} from 'react-native';
import {makeStyles, sizes} from '../styles';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
    title: string;
    /** A count or a date at the right. */
    detail?: string | number;
    /** With `onToggle`, makes the header fold its section. */
    expanded?: boolean;
    onToggle?: () => void;
}

// The top bar's title is the first level.
const LEVEL = {'aria-level': 2};

export function SectionHeader({title, detail, expanded = false, onToggle}: Props): ReactElement {
    const styles = useStyles();
    const content = (
        <>
            <Text variant="label" style={styles.title} {...(!onToggle && {role: 'heading', ...LEVEL})}>
                {title}
            </Text>
            {detail !== undefined && <Text variant="detail">{detail}</Text>}
        </>
    );
    return onToggle ? (
        <Touchable aria-expanded={expanded} onPress={onToggle} style={[styles.header, styles.folding]}>
            {content}
            <Icon name={expanded ? 'chevron-up' : 'chevron-down'} size={18} />
        </Touchable>
    ) : (
        <View style={styles.header}>{content}</View>
    );
}

const useStyles = makeStyles(colors => ({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 4,
        paddingHorizontal: sizes.gutter,
        paddingVertical: 6,
        backgroundColor: colors.section,
    },
    folding: {minHeight: sizes.target},
    title: {flex: 1},
}));
