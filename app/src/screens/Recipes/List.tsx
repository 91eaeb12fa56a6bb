import type {ReactElement} from 'react';
import {EmptyCard, Screen} from '../../components';

export function RecipesList(): ReactElement {
    return (
        <Screen>
            <EmptyCard icon="book-open-page-variant-outline" title="Add your first recipe." />
        </Screen>
    );
}
