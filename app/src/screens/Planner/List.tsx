import type {ReactElement} from 'react';
import {EmptyCard, Screen} from '../../components';

export function PlannerList(): ReactElement {
    return (
        <Screen>
            <EmptyCard icon="calendar-month-outline" title="Nothing planned yet." />
        </Screen>
    );
}
