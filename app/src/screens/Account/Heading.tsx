import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, type IconName, Text} from '../../components';
import {makeStyles, sizes} from '../../styles';

/** Opens a screen that has no top bar. */
export function Heading({icon, title, text}: {icon: IconName; title: string; text: string}): ReactElement {
    const styles = useStyles();
    return (
        <View style={styles.heading}>
            <View style={styles.tile}>
                <Icon name={icon} size={32} color="onAccent" />
            </View>
            <Text role="heading" variant="headline">
                {title}
            </Text>
            <Text color="muted">{text}</Text>
        </View>
    );
}

const useStyles = makeStyles(colors => ({
    heading: {gap: sizes.gap, paddingHorizontal: sizes.gutter, paddingTop: 40, paddingBottom: sizes.gap},
    tile: {
        width: 56,
        height: 56,
        alignItems: 'center',
        justifyContent: 'center',
        marginBottom: sizes.gap,
        borderRadius: 16,
        backgroundColor: colors.accent,
    },
}));
