import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, ErrorText, Fields} from '../../../components';
import {sizes} from '../../../styles';
import {useDevice} from '../../../utils/navigation';
import {Photo} from './Photo';

const PROBLEMS = {
    denied: 'The app may not open your photos. Allow it in Settings to add one, or save the recipe without.',
    unreadable: 'That file is not a picture that can be read. Choose another, or save the recipe without.',
};

interface Props {
    photo: string | undefined;
    /** Also true for a photo that is on the server but cannot be fetched just now. */
    hasPhoto: boolean;
    onChange: (photo: string | null) => void;
}

export function PhotoField({photo, hasPhoto, onChange}: Props): ReactElement {
    const {photos} = useDevice();
    const [problem, setProblem] = useState<keyof typeof PROBLEMS>();

    async function pick(): Promise<void> {
        const picked = await photos.pick();
        setProblem(picked.status === 'denied' || picked.status === 'unreadable' ? picked.status : undefined);
        if (picked.status === 'picked') {
            onChange(picked.jpegBase64);
        }
    }

    return (
        <>
            <Photo photo={photo} />
            <Fields>
                <View style={styles.buttons}>
                    <Button
                        kind="secondary"
                        icon="image-outline"
                        title={hasPhoto ? 'Change photo' : 'Add a photo'}
                        onPress={() => void pick()}
                        style={styles.button}
                    />
                    {hasPhoto && (
                        <Button
                            kind="plainDanger"
                            title="Remove photo"
                            onPress={() => onChange(null)}
                            style={styles.button}
                        />
                    )}
                </View>
                {problem && <ErrorText>{PROBLEMS[problem]}</ErrorText>}
                {problem === 'denied' && (
                    <Button kind="plain" title="Open Settings" onPress={() => void photos.openSettings()} />
                )}
            </Fields>
        </>
    );
}

const styles = StyleSheet.create({
    buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: sizes.gap},
    button: {flexGrow: 1},
});
