import type {ReactElement} from 'react';
import {EmptyCard, Screen} from '../../components';

export function HomeSetup(): ReactElement {
    return (
        <Screen>
            <EmptyCard icon="home-outline" title="Set up your home" />
        </Screen>
    );
}
