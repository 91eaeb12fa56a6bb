import {useState} from 'react';
import type {TextInputProps} from 'react-native';

type Handlers = Pick<TextInputProps, 'onFocus' | 'onBlur'>;

/** Whether a text input has the focus, and the handlers that find out while still calling its own. */
export function useFocus({onFocus, onBlur}: Handlers): [boolean, Handlers] {
    const [isFocused, setFocused] = useState(false);
    return [
        isFocused,
        {
            onFocus: event => {
                setFocused(true);
                onFocus?.(event);
            },
            onBlur: event => {
                setFocused(false);
                onBlur?.(event);
            },
        },
    ];
}
