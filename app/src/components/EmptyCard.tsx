import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, sizes} from '../styles';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

interface Props {
    icon: IconName;
    title: string;
    /** What to do next. */
    text?: string;
    /** Buttons. */
    children?: ReactNode;
}

export function EmptyCard({icon, title, text, children}: Props): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.card}>
            <Icon name={icon} size={40} />
            <Text variant="strong" style={styles.centred}>
                {title}
            </Text>
            {text ? (
                <Text color="muted" style={styles.centred}>
                    {text}
                </Text>
            ) : null}
            {children ? <View style={styles.actions}>{children}</View> : null}
        </View>
    );
}

const useStyles = makeStyles(colors => ({
    card: {
        alignItems: 'center',
        gap: sizes.gap,
        margin: sizes.gutter,
        paddingHorizontal: 24,
        paddingVertical: 32,
        borderRadius: 16,
        backgroundColor: colors.section,
    },
    centred: {textAlign: 'center'},
    actions: {maxWidth: '100%', gap: sizes.gap, marginTop: sizes.gap},
}));
