import {useEffect, type ReactElement} from 'react';
import {AccessibilityInfo} from 'react-native';
import {Text} from './Text';

/** A problem in words, read out when it appears. */
export function ErrorText({children, id}: {children: string; id?: string}): ReactElement {
    useEffect(() => AccessibilityInfo.announceForAccessibility(children), [children]);
    return (
        <Text id={id} role="alert" variant="detail" color="danger">
            {children}
        </Text>
    );
}
