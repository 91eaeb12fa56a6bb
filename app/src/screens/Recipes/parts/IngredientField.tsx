import {type DraftLine, type DraftProblems, formatAmount, quantityOf} from '@kitchen/core';
import {type ReactElement, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AMOUNT_KEYPAD, Fields, Icon, IconButton, Row, TextField} from '../../../components';
import {sizes} from '../../../styles';

const PARTS = ['name', 'quantity', 'unit', 'note'] as const;

interface Props {
    line: DraftLine;
    problems: DraftProblems;
    onChange: (line: DraftLine) => void;
    onRemove: () => void;
}

/** An ingredient as it was read. A tap, or a problem, opens its fields. */
export function IngredientField({line, problems, onChange, onRemove}: Props): ReactElement {
    const [isOpen, setIsOpen] = useState(false);
    if (!isOpen && PARTS.some(part => problems[`${line.id}.${part}`])) {
        setIsOpen(true);
    }
    const bound = (part: (typeof PARTS)[number]): object => ({
        value: line[part],
        error: problems[`${line.id}.${part}`],
        onChangeText: (text: string) => onChange({...line, [part]: text}),
    });
    return (
        <>
            <Row
                title={line.name}
                subtitle={line.note}
                figure={formatAmount(quantityOf(line) ?? null, line.unit)}
                right={<Icon name={isOpen ? 'chevron-up' : 'pencil-outline'} size={18} />}
                aria-expanded={isOpen}
                onPress={() => setIsOpen(!isOpen)}
                control={<IconButton icon="close" color="muted" label={`Remove ${line.name}`} onPress={onRemove} />}
            />
            {isOpen && (
                <Fields>
                    <TextField label="Ingredient" autoCapitalize="none" {...bound('name')} />
                    <View style={styles.pair}>
                        <TextField
                            label="Quantity"
                            keyboardType={AMOUNT_KEYPAD}
                            containerStyle={styles.half}
                            {...bound('quantity')}
                        />
                        <TextField label="Unit" autoCapitalize="none" containerStyle={styles.half} {...bound('unit')} />
                    </View>
                    <TextField label="Note" autoCapitalize="none" {...bound('note')} />
                </Fields>
            )}
        </>
    );
}

const styles = StyleSheet.create({pair: {flexDirection: 'row', gap: sizes.gutter}, half: {flex: 1}});
