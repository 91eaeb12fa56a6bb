import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {makeStyles, sizes, type ColorName} from '../styles';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable, type TouchableProps} from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
    title: ReactNode;
    subtitle?: ReactNode;
    /** Colours the title and the icon, for a row that is an action. */
    color?: ColorName;
    icon?: IconName;
    /** In place of the icon: a thumbnail, an avatar or a tick. */
    left?: ReactNode;
    /** A bold amount at the right. */
    figure?: string;
    /** A quiet setting at the right. */
    value?: string;
    /** Something to read at the right, such as a badge. */
    right?: ReactNode;
    chevron?: boolean;
    /** A control of its own at the right, outside the row's target. */
    control?: ReactNode;
}

export function Row(props: Props): ReactElement {
    const {title, subtitle, color, icon, left, figure, value, right, chevron, control, style, ...touch} = props;
    const styles = useStyles();
    const content = (
        <>
            {icon ? <Icon name={icon} color={color ?? 'accent'} /> : left}
            <View style={styles.words}>
                <Text variant="row" color={color}>
                    {title}
                </Text>
                {subtitle ? <Text variant="detail">{subtitle}</Text> : null}
            </View>
            {figure || value ? (
                <Text variant={figure ? 'strong' : 'body'} color={figure ? 'text' : 'muted'} style={styles.figure}>
                    {figure || value}
                </Text>
            ) : null}
            {right}
            {chevron && <Icon name="chevron-right" size={20} />}
        </>
    );
    return (
        <View style={[styles.row, style]}>
            {touch.onPress || touch.onLongPress ? (
                <Touchable {...touch} style={styles.content} pressedStyle={styles.pressed}>
                    {content}
                </Touchable>
            ) : (
                <View testID={touch.testID} style={styles.content}>
                    {content}
                </View>
            )}
            {control ? <View style={styles.control}>{control}</View> : null}
        </View>
    );
}

const useStyles = makeStyles(colors => ({
    row: {
        flexDirection: 'row',
        borderBottomWidth: 1,
        borderBottomColor: colors.divider,
        backgroundColor: colors.background,
    },
    content: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        minHeight: sizes.row,
        paddingHorizontal: sizes.gutter,
        paddingVertical: sizes.gap,
    },
    pressed: {backgroundColor: colors.section},
    words: {flex: 1},
    figure: {maxWidth: '50%', textAlign: 'right'},
    control: {flexDirection: 'row', alignItems: 'center', paddingRight: sizes.gap},
}));
