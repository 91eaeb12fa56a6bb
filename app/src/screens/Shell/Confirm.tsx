import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, Dialog, Text} from '../../components';
import {sizes} from '../../styles';
import type {Question} from '../../utils/navigation/overlays';
import {useAnswer} from './useAnswer';

interface Props extends Question {
    onAnswer: (isConfirmed: boolean) => void;
}

export function Confirm({title, message, confirm, cancel = 'Cancel', destructive, onAnswer}: Props): ReactElement {
    const answer = useAnswer(onAnswer);
    return (
        <Dialog title={title} onClose={() => answer(false)}>
            {message ? <Text color="muted">{message}</Text> : null}
            <View style={styles.buttons}>
                <Button kind="plain" title={cancel} onPress={() => answer(false)} style={styles.button} />
                <Button
                    kind={destructive ? 'danger' : 'primary'}
                    title={confirm}
                    onPress={() => answer(true)}
                    style={styles.button}
                />
            </View>
        </Dialog>
    );
}

const styles = StyleSheet.create({
    buttons: {flexDirection: 'row', flexWrap: 'wrap-reverse', gap: sizes.gap},
    button: {flexGrow: 1, maxWidth: '100%'},
});
