import {
    type CheckedLine,
    checkIngredients,
    formatAmount,
    type Ingredient,
    type ListAdds,
    listingEdits,
    neededEdits,
    undoNeededEdits,
} from '@kitchen/core';
import type {ReactElement} from 'react';
import {Badge, Button, Fields, IconButton, Row, SectionHeader} from '../../../components';
import {
    selectHome,
    selectItemIndex,
    selectRows,
    selectToday,
    submit,
    useAppDispatch,
    useAppSelector,
} from '../../../store';
import {useToast} from '../../../utils/navigation';

function remarksOn({line, isInKitchen, isOnTap, reliesOnExpired, isListed, stock}: CheckedLine): string {
    const amounts = stock.map(({quantity, unit}) => formatAmount(quantity, unit)).join(' and ');
    return [
        line.note,
        isOnTap && 'From the tap',
        reliesOnExpired && 'Expired',
        !isInKitchen && amounts && `You have ${amounts}`,
        isListed && 'Already on the list',
    ]
        .filter(Boolean)
        .join(' · ');
}

export function IngredientsPanel({ingredients}: {ingredients: readonly Ingredient[]}): ReactElement {
    const dispatch = useAppDispatch();
    const toast = useToast();
    const rows = useAppSelector(selectRows);
    const index = useAppSelector(selectItemIndex);
    const today = useAppSelector(selectToday);
    const hasKitchen = useAppSelector(state => selectHome(state) !== undefined);
    const lines = checkIngredients(rows, index, ingredients, today);

    function add({edits, count}: ListAdds): void {
        const {problem} = dispatch(submit(edits));
        const undo = {title: 'Undo', onPress: () => void dispatch(submit(undoNeededEdits(edits)))};
        toast(problem ?? `${count} added`, ...(problem || count === 0 ? [] : [undo]));
    }

    function replaceExpired({item}: CheckedLine): void {
        const expired = lines.filter(each => each.item.id === item.id && each.reliesOnExpired);
        add(listingEdits(rows, expired));
    }

    return (
        <>
            <SectionHeader title="Ingredients" />
            {lines.map(checked => {
                const {line, isInKitchen, reliesOnExpired, isListed} = checked;
                const badge = isInKitchen ? (
                    <Badge text="in kitchen" tone="green" />
                ) : (
                    <Badge text="needed" tone="amber" />
                );
                return (
                    <Row
                        key={line.position}
                        testID="ingredient"
                        title={`${formatAmount(line.quantity, line.unit)} ${line.name}`.trim()}
                        subtitle={hasKitchen ? remarksOn(checked) : line.note}
                        right={hasKitchen && badge}
                        control={
                            reliesOnExpired &&
                            !isListed && (
                                <IconButton
                                    icon="cart-plus"
                                    label={`Add ${line.name} to grocery`}
                                    onPress={() => replaceExpired(checked)}
                                />
                            )
                        }
                    />
                );
            })}
            {hasKitchen && (
                <Fields>
                    <Button
                        title="Add needed to grocery"
                        icon="cart-plus"
                        onPress={() => add(neededEdits(rows, index, ingredients, today))}
                    />
                </Fields>
            )}
        </>
    );
}
