import {BottomSheet} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {Easing, useWindowDimensions, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, sizes} from '../styles';
import {IconButton} from './IconButton';
import {Text} from './Text';

interface Props {
    title: string;
    /** Called by the close button, the backdrop, Back and Escape. */
    onClose: () => void;
    children: ReactNode;
}

const TOP_MARGIN = 48;
const EASING = Easing.out(Easing.cubic);

/** A panel that rises from the bottom and stays above the keyboard. It is open for as long as it is rendered. */
export function Sheet({title, onClose, children}: Props): ReactElement {
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const keyboard = useKeyboardState(state => (state.isVisible ? state.height : 0));
    const maxHeight = useWindowDimensions().height - insets.top - TOP_MARGIN - keyboard;
    return (
        <BottomSheet
            isVisible
            animationDuration={160}
            easing={EASING}
            onBackdropPress={onClose}
            backdropStyle={styles.backdrop}
            containerStyle={{paddingBottom: keyboard}}
            modalProps={{'aria-label': title, statusBarTranslucent: true, navigationBarTranslucent: true}}
            scrollViewProps={{
                keyboardShouldPersistTaps: 'handled',
                style: [styles.panel, {maxHeight}],
                contentContainerStyle: {paddingBottom: (keyboard ? 0 : insets.bottom) + sizes.gap},
            }}
            {...{edges: []}}>
            <View style={styles.header}>
                <Text role="heading" variant="title" style={styles.title}>
                    {title}
                </Text>
                <IconButton icon="close" label="Close" color="muted" onPress={onClose} />
            </View>
            {children}
        </BottomSheet>
    );
}

const useStyles = makeStyles(colors => ({
    backdrop: {backgroundColor: colors.backdrop},
    panel: {
        width: '100%',
        maxWidth: sizes.column,
        alignSelf: 'center',
        borderTopLeftRadius: 16,
        borderTopRightRadius: 16,
        backgroundColor: colors.raised,
    },
    header: {flexDirection: 'row', alignItems: 'center', padding: 4, paddingLeft: sizes.gutter, paddingTop: sizes.gap},
    title: {flex: 1},
}));
