import {type NamedEntry, TIDY_ANSWERS, type TidyAnswer, tidyUpEdits} from '@kitchen/core';
import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {Button, Chip, Chips, EmptyCard, Fields, Screen, SectionHeader, Text} from '../../components';
import {useAppSelector} from '../../store';
import {useNavigation, useTopBar} from '../../utils/navigation';
import {EntryCard} from './parts/EntryCard';
import {selectDueForTidyUp} from './parts/selectors';
import {useKitchenActions} from './parts/useKitchenActions';

const WORDS = {
    stillHere: {one: 'Still here', all: 'All still here', done: 'still here'},
    usedUp: {one: 'Used up', all: 'All used up', done: 'used up'},
    buyAgain: {one: 'Used up, buy again', all: 'All used up, buy again', done: 'used up, and on the grocery list'},
};

export function TidyUp(): ReactElement {
    const {close} = useNavigation();
    const {perform} = useKitchenActions();
    const due = useAppSelector(selectDueForTidyUp);
    useTopBar({title: 'Tidy up'});

    function answerFor(chosen: NamedEntry[], answer: TidyAnswer): void {
        const ids = chosen.map(({entry}) => entry.id);
        const subject = chosen.length === 1 ? chosen[0]?.name : `${chosen.length} items`;
        const isDone = perform(
            (rows, today) => tidyUpEdits(rows, ids, answer, today),
            `${subject} ${WORDS[answer].done}`,
        );
        if (isDone && chosen.length === due.length) {
            close();
        }
    }

    const header = (
        <>
            <Fields>
                <Text color="muted">These have expired, or are older than they usually keep.</Text>
            </Fields>
            {due.length > 1 && (
                <Chips>
                    {TIDY_ANSWERS.map(answer => (
                        <Chip key={answer} title={WORDS[answer].all} onPress={() => answerFor(due, answer)} />
                    ))}
                </Chips>
            )}
            <SectionHeader title="Still in the kitchen?" detail={due.length} />
        </>
    );

    return (
        <Screen>
            <FlashList
                data={due}
                keyExtractor={({entry}) => entry.id}
                ListHeaderComponent={due.length > 0 ? header : null}
                ListEmptyComponent={
                    <EmptyCard icon="check-circle-outline" title="All tidy.">
                        <Button title="Done" onPress={close} />
                    </EmptyCard>
                }
                renderItem={({item}) => (
                    <EntryCard
                        {...item}
                        actions={TIDY_ANSWERS.map(answer => ({
                            title: WORDS[answer].one,
                            onPress: () => answerFor([item], answer),
                        }))}
                    />
                )}
            />
        </Screen>
    );
}
