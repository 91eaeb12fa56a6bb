import {useId, type ReactElement, type Ref} from 'react';
import {TextInput, View, type StyleProp, type TextInputProps, type ViewStyle} from 'react-native';
import {fonts, makeStyles, sizes, useColors} from '../styles';
import {ErrorText} from './ErrorText';
import {Text} from './Text';
import {useFocus} from './useFocus';

interface Props extends TextInputProps {
    label: string;
    error?: string;
    /** Shown under the field while there is no error. */
    hint?: string;
    containerStyle?: StyleProp<ViewStyle>;
    ref?: Ref<TextInput>;
}

export function TextField({label, error, hint, containerStyle, style, ...input}: Props): ReactElement {
    const styles = useStyles();
    const colors = useColors();
    const noteId = useId();
    const [isFocused, focusHandlers] = useFocus(input);
    const note = error || hint;
    return (
        <View style={[styles.field, containerStyle]}>
            <Text variant="label">{label}</Text>
            <TextInput
                aria-label={label}
                aria-invalid={Boolean(error)}
                aria-describedby={note ? noteId : undefined}
                accessibilityHint={note}
                placeholderTextColor={colors.muted}
                {...input}
                {...focusHandlers}
                style={[
                    styles.input,
                    input.multiline && styles.multiline,
                    isFocused && styles.focused,
                    error ? styles.invalid : null,
                    style,
                ]}
            />
            {error ? <ErrorText id={noteId}>{error}</ErrorText> : null}
            {!error && hint ? (
                <Text id={noteId} variant="detail">
                    {hint}
                </Text>
            ) : null}
        </View>
    );
}

const useStyles = makeStyles(colors => ({
    field: {gap: 6},
    input: {
        minHeight: sizes.target,
        paddingHorizontal: 12,
        paddingVertical: 12,
        borderWidth: 1,
        borderColor: colors.outline,
        borderRadius: sizes.radius,
        fontFamily: fonts.regular,
        fontSize: 16,
        color: colors.text,
    },
    multiline: {minHeight: 120, textAlignVertical: 'top'},
    focused: {borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}`},
    invalid: {borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}`},
}));
