import type {ReactElement} from 'react';
import {ActivityIndicator} from 'react-native';
import {useColors} from '../../styles';

export function Spinner(): ReactElement {
    return <ActivityIndicator aria-label="Working" color={useColors().accent} />;
}
