import {Dialog as ElementsDialog} from '@rneui/themed';
import type {ReactElement, ReactNode} from 'react';
import {ScrollView} from 'react-native';
import {makeStyles, sizes} from '../styles';
import {Text} from './Text';

interface Props {
    title: string;
    /** Called by the backdrop, Back and Escape. */
    onClose: () => void;
    children: ReactNode;
}

/** A question in the middle of the screen. It is open for as long as it is rendered. */
export function Dialog({title, onClose, children}: Props): ReactElement {
    const styles = useStyles();
    return (
        <ElementsDialog
            isVisible
            aria-label={title}
            statusBarTranslucent
            navigationBarTranslucent
            onBackdropPress={onClose}
            pressableProps={{accessible: false, tabIndex: -1}}
            backdropStyle={styles.backdrop}
            overlayStyle={styles.dialog}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                <Text role="heading" variant="title">
                    {title}
                </Text>
                {children}
            </ScrollView>
        </ElementsDialog>
    );
}

const useStyles = makeStyles(colors => ({
    backdrop: {backgroundColor: colors.backdrop},
    dialog: {
        width: '88%',
        maxWidth: 400,
        maxHeight: '88%',
        padding: 0,
        borderRadius: 16,
        backgroundColor: colors.raised,
    },
    content: {gap: sizes.gutter, padding: 20},
}));
