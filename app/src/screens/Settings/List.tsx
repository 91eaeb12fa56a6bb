import type {ReactElement} from 'react';
import {EmptyCard, Screen} from '../../components';

export function SettingsList(): ReactElement {
    return (
        <Screen>
            <EmptyCard icon="cog-outline" title="Settings" />
        </Screen>
    );
}
