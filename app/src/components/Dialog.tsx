import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {sizes} from '../styles';
import {Popup, type PopupProps} from './Popup';
import {Text} from './Text';

/** A question in the middle of the screen. It is open for as long as it is rendered. */
export function Dialog({title, onClose, children}: PopupProps): ReactElement {
    return (
        <Popup title={title} onClose={onClose} style={styles.dialog}>
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                <Text role="heading" variant="title">
                    {title}
                </Text>
                {children}
            </ScrollView>
        </Popup>
    );
}

const styles = StyleSheet.create({
    dialog: {width: '88%', maxWidth: 400},
    content: {gap: sizes.gutter, padding: 20},
});
