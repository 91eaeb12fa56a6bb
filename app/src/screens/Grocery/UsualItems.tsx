import {type ItemChoice, openLinesOf, readerOf, usualItems} from '@kitchen/core';
import {type ReactElement, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Chip, Chips} from '../../components';
import {selectRows, useAppSelector} from '../../store';
import {sizes} from '../../styles';

interface Props {
    onChoose: (choice: ItemChoice) => void;
    onFocus: () => void;
    onBlur: () => void;
}

export function UsualItems({onChoose, ...focusHandlers}: Props): ReactElement {
    const rows = useAppSelector(selectRows);
    // Chosen once, so that adding one does not move the next.
    const [choices] = useState(() => usualItems(rows));
    return (
        <ScrollView style={styles.usual} keyboardShouldPersistTaps="always">
            <Chips>
                {choices.map(choice => (
                    <Chip
                        key={choice.id}
                        title={choice.name}
                        aria-label={`Add ${choice.name}`}
                        selected={openLinesOf(readerOf(rows), choice.id).length > 0}
                        onPress={() => onChoose(choice)}
                        {...focusHandlers}
                    />
                ))}
            </Chips>
        </ScrollView>
    );
}

// The half line shows that there is more to scroll to.
const styles = StyleSheet.create({usual: {flexGrow: 0, maxHeight: 2.5 * sizes.target}});
