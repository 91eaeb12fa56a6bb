import {useState} from 'react';
import type {ChangeEvent, CSSProperties, ReactElement} from 'react';
import {StyleSheet, useColorScheme, View} from 'react-native';
import type {DateFieldProps} from './DateField.types';

const cover: CSSProperties = {position: 'absolute', inset: 0, width: '100%', height: '100%', cursor: 'pointer'};

/** The browser's own date input lies unseen over the content, so that a tap opens the browser's picker. */
export function DateField({label, value, min, max, onChange, children}: DateFieldProps): ReactElement {
    const colorScheme = useColorScheme() ?? 'light';
    const [focused, setFocused] = useState(false);
    const change = ({target}: ChangeEvent<HTMLInputElement>): void => {
        if (target.value && target.validity.valid) {
            onChange(target.value);
        }
    };

    return (
        <View style={[styles.field, focused && styles.focused]}>
            {children}
            <input
                type="date"
                aria-label={label}
                value={value ?? ''}
                min={min}
                max={max ?? '9999-12-31'}
                onChange={change}
                onClick={event => event.currentTarget.showPicker()}
                onFocus={event => setFocused(event.target.matches(':focus-visible'))}
                onBlur={() => setFocused(false)}
                style={{...cover, opacity: 0, margin: 0, padding: 0, border: 0, colorScheme}}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    field: {minHeight: 48, justifyContent: 'center'},
    focused: {outlineStyle: 'solid', outlineWidth: 2},
});
