import {mealById, mealChoices, newId, planMealEdit, swapMealEdit, type Day, type Dish, type Slot} from '@kitchen/core';
import {useMemo, useRef, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Chip, Chips, ErrorText, Fields, Form, Row, Screen, SearchBox, SectionHeader, Text} from '../../components';
import {CONFLICT_NOTICE} from '../../services/sync/notices';
import {selectToday, submit, useAppDispatch, useAppSelector} from '../../store';
import {sizes} from '../../styles';
import {useNavigation, useToast, useTopBar} from '../../utils/navigation';
import {placeName} from './labels';
import {selectPlanRows} from './selectors';

interface Props {
    date: Day;
    slot: Slot;
    /** The meal to rename or swap. Without it, a new one is planned. */
    mealId?: string;
}

const SHOWN_RECIPES = 40;

export function MealPicker({date, slot, mealId}: Props): ReactElement {
    const dispatch = useAppDispatch();
    const {close} = useNavigation();
    const toast = useToast();
    const rows = useAppSelector(selectPlanRows);
    const today = useAppSelector(selectToday);
    // One id for the screen's life: a meal removed meanwhile is planned again.
    const [id] = useState(() => mealId ?? newId());
    const meal = mealById(rows, id);
    const [firstRecipeId] = useState(meal?.recipeId);
    const isPicked = useRef(false);
    const [firstText] = useState(meal?.recipe.isPlaceholder ? meal.recipe.name : '');
    const [text, setText] = useState(firstText);
    const [problem, setProblem] = useState<string>();
    const search = text === firstText ? '' : text.trim();
    const {names, recipes, typed} = useMemo(() => mealChoices(rows, slot, search), [rows, slot, search]);
    useTopBar({title: placeName({date, slot}, today)});

    function pick(dish: Dish): void {
        if (isPicked.current) {
            return;
        }
        if (mealId && meal && meal.recipeId !== firstRecipeId) {
            toast(CONFLICT_NOTICE);
            close();
            return;
        }
        const edit = mealId && meal ? swapMealEdit(meal, dish) : planMealEdit(dish, {date, slot}, today, id);
        const refusal = dispatch(submit([edit])).problem;
        setProblem(refusal);
        if (!refusal) {
            isPicked.current = true;
            close();
        }
    }

    return (
        <Screen>
            <SearchBox
                label="Meal"
                placeholder="Type a meal or find a recipe"
                icon={firstText ? 'pencil-outline' : 'plus'}
                autoFocus
                selectTextOnFocus
                enterKeyHint="done"
                submitBehavior="submit"
                blurOnSubmit={false}
                value={text}
                onChangeText={next => {
                    setText(next);
                    setProblem(undefined);
                }}
                onSubmitEditing={() => (firstText && text === firstText ? close() : pick(typed))}
            />
            {problem && (
                <View style={styles.problem}>
                    <ErrorText>{problem}</ErrorText>
                </View>
            )}
            <Form>
                {search !== '' && 'name' in typed && (
                    <Row
                        icon="note-outline"
                        color="accent"
                        title={`${firstText ? 'Rename to' : 'Plan'} '${typed.name}'`}
                        subtitle="Just a name, with no ingredients"
                        onPress={() => pick(typed)}
                    />
                )}
                {names.length > 0 && (
                    <View style={styles.names}>
                        <Chips>
                            {names.map(name => (
                                <Chip key={name} title={name} onPress={() => pick({name})} />
                            ))}
                        </Chips>
                    </View>
                )}
                {(recipes.length > 0 || search === '') && (
                    <SectionHeader title="Home recipes" detail={recipes.length} />
                )}
                {recipes.slice(0, SHOWN_RECIPES).map(recipe => (
                    <Row
                        key={recipe.id}
                        icon="book-open-variant-outline"
                        title={recipe.name}
                        onPress={() => pick({recipeId: recipe.id})}
                    />
                ))}
                <Fields>
                    {recipes.length > SHOWN_RECIPES && (
                        <Text color="muted">Type to find the other {recipes.length - SHOWN_RECIPES}.</Text>
                    )}
                    {recipes.length === 0 && search === '' && (
                        <Text color="muted">Share a recipe with your home, and you can plan it here.</Text>
                    )}
                </Fields>
            </Form>
        </Screen>
    );
}

const styles = StyleSheet.create({
    problem: {paddingHorizontal: sizes.gutter, paddingBottom: sizes.gap},
    names: {paddingVertical: 4},
});
