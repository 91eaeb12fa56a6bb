import type {ReactElement} from 'react';
import {EmptyCard, Screen} from '../../components';

export function SignIn(): ReactElement {
    return (
        <Screen>
            <EmptyCard icon="home-outline" title="Sign in" />
        </Screen>
    );
}
