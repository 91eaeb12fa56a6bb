import type {Home} from '@kitchen/core';
import {type ReactElement, useState} from 'react';
import {View} from 'react-native';
import {Button, ErrorText, Fields, Form, Icon, Row, Screen, SectionHeader, Text, TextField} from '../../components';
import {deleteAccount, selectHome, useAppSelector} from '../../store';
import {useToast, useTopBar} from '../../utils/navigation';
import {useCall} from '../Account/useCall';
import {selectIsOwner, selectOtherMembers} from './selectors';

const WORD = 'DELETE';

function fateOf({name}: Home, isAlone: boolean): string {
    return isAlone
        ? `You are the only member of ${name}, so it is deleted too, with its grocery list, kitchen and planner.`
        : `${name} carries on without you. Meals planned from your recipes go; what you added to the grocery list stays, from “Former member”.`;
}

export function DeleteAccount(): ReactElement {
    const toast = useToast();
    const home = useAppSelector(selectHome);
    const others = useAppSelector(selectOtherMembers);
    const needsSuccessor = useAppSelector(selectIsOwner) && others.length > 0;
    const [chosenId, setChosenId] = useState<string>();
    const [typed, setTyped] = useState('');
    const [hasTried, setHasTried] = useState(false);
    const {run, isBusy, refusal, trouble} = useCall();
    useTopBar({title: 'Delete account'});

    const successor = others.length === 1 ? others[0] : others.find(({id}) => id === chosenId);
    const lacksSuccessor = needsSuccessor && !successor;
    const isConfirmed = typed.trim().toUpperCase() === WORD;
    const problem = hasTried && lacksSuccessor ? 'Choose who owns the home after you' : (refusal ?? trouble);

    async function erase(): Promise<void> {
        setHasTried(true);
        if (isConfirmed && !lacksSuccessor) {
            const result = await run(deleteAccount(needsSuccessor ? successor?.id : undefined));
            if (result && !result.problem) {
                toast('Your account and data were deleted');
            }
        }
    }

    return (
        <Screen>
            <Form>
                <Fields>
                    <Text variant="strong">This cannot be undone.</Text>
                    <Text>
                        Your email address, name, recipes and photos are erased, and every device is signed out.
                    </Text>
                    {home && <Text>{fateOf(home, others.length === 0)}</Text>}
                </Fields>
                {needsSuccessor && (
                    <>
                        <SectionHeader title="Who owns the home after you?" />
                        <View role="radiogroup" aria-label="New owner">
                            {others.map(member => (
                                <Row
                                    key={member.id}
                                    role="radio"
                                    aria-checked={member === successor}
                                    left={
                                        <Icon
                                            name={member === successor ? 'radiobox-marked' : 'radiobox-blank'}
                                            color="accent"
                                        />
                                    }
                                    title={member.displayName}
                                    subtitle={member.email}
                                    onPress={() => setChosenId(member.id)}
                                />
                            ))}
                        </View>
                    </>
                )}
                <Fields>
                    <TextField
                        label={`Type ${WORD} to confirm`}
                        autoCapitalize="characters"
                        autoComplete="off"
                        autoCorrect={false}
                        value={typed}
                        onChangeText={setTyped}
                        error={hasTried && !isConfirmed ? `Type the word ${WORD} first` : undefined}
                    />
                    {problem ? <ErrorText>{problem}</ErrorText> : null}
                    <Button kind="danger" title="Delete for good" busy={isBusy} onPress={erase} />
                </Fields>
            </Form>
        </Screen>
    );
}
