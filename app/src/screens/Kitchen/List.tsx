import type {ReactElement} from 'react';
import {EmptyCard, Screen} from '../../components';

export function KitchenList(): ReactElement {
    return (
        <Screen>
            <EmptyCard icon="fridge-outline" title="Items you buy will appear here." />
        </Screen>
    );
}
