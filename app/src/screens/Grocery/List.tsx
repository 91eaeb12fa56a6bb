import type {ReactElement} from 'react';
import {EmptyCard, Screen} from '../../components';

export function GroceryList(): ReactElement {
    return (
        <Screen>
            <EmptyCard icon="cart-outline" title="Nothing to buy yet." />
        </Screen>
    );
}
