import {dayInPassing, formatAmount, localDay, type NamedEntry} from '@kitchen/core';
import {memo, type ReactElement} from 'react';
import {Button, Row} from '../../../components';
import {selectToday, useAppSelector} from '../../../store';
import {useNavigation} from '../../../utils/navigation';
import {EntryCard} from './EntryCard';
import {useKitchenActions} from './useKitchenActions';

export const InStockRow = memo(function InStockRow({
    onPickExpiry,
    ...named
}: NamedEntry & {onPickExpiry: (named: NamedEntry) => void}): ReactElement {
    const {push} = useNavigation();
    const {addToGrocery, markUsedUp} = useKitchenActions();
    return (
        <EntryCard
            {...named}
            onPickExpiry={() => onPickExpiry(named)}
            actions={[
                {title: 'Add to grocery', icon: 'cart-plus', onPress: () => addToGrocery(named)},
                {title: 'Mark used up', icon: 'check-circle-outline', onPress: () => markUsedUp(named)},
                {title: 'Edit', icon: 'pencil-outline', onPress: () => push('Kitchen/Edit', {opened: named})},
            ]}
        />
    );
});

export function UsedUpRow(named: NamedEntry): ReactElement {
    const {entry, name} = named;
    const today = useAppSelector(selectToday);
    const {restore} = useKitchenActions();
    const usedOn = dayInPassing(localDay(Date.parse(entry.updatedAt)), today);
    return (
        <Row
            title={name}
            subtitle={[formatAmount(entry.amount, entry.unit), `Used up ${usedOn}`].filter(Boolean).join(' · ')}
            control={
                <Button
                    compact
                    kind="plain"
                    icon="restore"
                    title="Restore"
                    aria-label={`Restore: ${name}`}
                    onPress={() => restore(named)}
                />
            }
        />
    );
}
