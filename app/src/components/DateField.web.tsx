import {useState, type ChangeEvent, type CSSProperties, type ReactElement} from 'react';
import {View} from 'react-native';
import {makeStyles, sizes} from '../styles';
import type {DateFieldProps} from './DateField.types';

const cover: CSSProperties = {
    position: 'absolute',
    inset: 0,
    width: '100%',
    height: '100%',
    padding: 0,
    border: 0,
    opacity: 0,
    cursor: 'pointer',
    // iOS zooms the page in on a smaller input.
    fontSize: 16,
};

/** The browser's own date input lies unseen over the content, so that a tap opens the browser's picker. */
export function DateField({label, value, min, max, onChange, children}: DateFieldProps): ReactElement {
    const styles = useStyles();
    const [showsFocus, setShowsFocus] = useState(false);
    // A year is typed as 0002, 0020, 0202, and the input must be left to hold those.
    const [halfTyped, setHalfTyped] = useState<string | null>(null);

    function change({target}: ChangeEvent<HTMLInputElement>): void {
        const isWhole = target.value !== '' && target.validity.valid;
        setHalfTyped(isWhole ? null : target.value);
        if (isWhole) {
            onChange(target.value);
        }
    }

    return (
        <View style={[styles.field, showsFocus && styles.focused]}>
            {children}
            <input
                type="date"
                aria-label={label}
                value={halfTyped ?? value ?? ''}
                min={min ?? '1900-01-01'}
                max={max ?? '9999-12-31'}
                onChange={change}
                onClick={event => event.currentTarget.showPicker()}
                onFocus={event => setShowsFocus(event.target.matches(':focus-visible'))}
                onBlur={() => {
                    setShowsFocus(false);
                    setHalfTyped(null);
                }}
                style={cover}
            />
        </View>
    );
}

const useStyles = makeStyles(colors => ({
    field: {minHeight: sizes.target, justifyContent: 'center'},
    focused: {outlineStyle: 'solid', outlineWidth: 2, outlineOffset: -2, outlineColor: colors.accent},
}));
