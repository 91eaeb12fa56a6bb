import type {GrocerySections, ListedLine} from '@kitchen/core';
import {FlashList} from '@shopify/flash-list';
import {memo, type ReactElement, useCallback, useMemo, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {EmptyCard, PullToRefresh, SectionHeader} from '../../components';
import {LineRow} from './LineRow';
import type {Hold} from './useSteady';

type Place =
    | {kind: 'line'; key: string; listed: ListedLine}
    | {kind: 'heading' | 'fold'; key: string; count: number}
    | {kind: 'empty'; key: string};

const linePlaces = (lines: ListedLine[]): Place[] => lines.map(listed => ({kind: 'line', key: listed.line.id, listed}));

function section(kind: 'heading' | 'fold', title: string, lines: ListedLine[], isOpen: boolean): Place[] {
    return lines.length === 0 ? [] : [{kind, key: title, count: lines.length}, ...linePlaces(isOpen ? lines : [])];
}

function placesOf({food, nonFood, boughtToday}: GrocerySections, showsBought: boolean): Place[] {
    const open = [...section('heading', 'Food', food, true), ...section('heading', 'Non-food', nonFood, true)];
    return [
        ...(open.length > 0 ? open : [{kind: 'empty', key: 'empty'} as const]),
        ...section('fold', 'Bought today', boughtToday, showsBought),
    ];
}

// The list keeps its first visible key in place. One key for the top lets a new first section push the others down.
const keyOf = ({key}: Place, index: number): string => (index === 0 ? 'top' : key);
const kindOf = ({kind}: Place): string => kind;

export const Lines = memo(function Lines({sections, hold}: {sections: GrocerySections; hold: Hold}): ReactElement {
    const [showsBought, setShowsBought] = useState(false);
    const places = useMemo(() => placesOf(sections, showsBought), [sections, showsBought]);

    const renderPlace = useCallback(
        ({item: place}: {item: Place}): ReactElement => {
            switch (place.kind) {
                case 'line':
                    return <LineRow {...place.listed} hold={hold} />;
                case 'heading':
                    return <SectionHeader title={place.key} detail={place.count} />;
                case 'fold':
                    return (
                        <SectionHeader
                            title={place.key}
                            detail={place.count}
                            expanded={showsBought}
                            onToggle={() => {
                                setShowsBought(!showsBought);
                                hold.release();
                            }}
                        />
                    );
                case 'empty':
                    return (
                        <EmptyCard
                            icon="cart-outline"
                            title="Nothing to buy yet."
                            text="Type an item, or paste a list."
                        />
                    );
            }
        },
        [hold, showsBought],
    );

    return (
        <FlashList
            testID="groceryLines"
            data={places}
            renderItem={renderPlace}
            keyExtractor={keyOf}
            getItemType={kindOf}
            keyboardShouldPersistTaps="handled"
            // A browser would also dismiss it when the list scrolls by itself after an add.
            keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
            refreshControl={<PullToRefresh />}
            contentContainerStyle={styles.content}
        />
    );
});

// Room to scroll the last row clear of a toast.
const styles = StyleSheet.create({content: {paddingBottom: 88}});
