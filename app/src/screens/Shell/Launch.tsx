import type {ReactElement} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';
import {Screen} from '../../components';
import {useColors} from '../../styles';

/** Shown while the saved session and lists are read. */
export function Launch(): ReactElement {
    return (
        <Screen>
            <ActivityIndicator aria-label="Opening" size="large" color={useColors().accent} style={styles.spinner} />
        </Screen>
    );
}

const styles = StyleSheet.create({spinner: {flex: 1}});
