import {canonicalUnit, COMMON_UNITS, unitField} from '@kitchen/core';
import {type ReactElement, useState} from 'react';
import {Button, Chip, Chips, Fields, Sheet, TextField} from '../../../components';

interface Props {
    unit: string | null;
    onChange: (unit: string | null) => void;
    onClose: () => void;
}

export function UnitSheet({unit, onChange, onClose}: Props): ReactElement {
    const [text, setText] = useState(unit === null || COMMON_UNITS.includes(unit) ? '' : unit);
    const error = unitField.safeParse(text).error?.issues[0]?.message;

    function pick(picked: string | null): void {
        onChange(picked);
        onClose();
    }

    function pickTyped(): void {
        if (!error) {
            pick(canonicalUnit(text));
        }
    }

    return (
        <Sheet title="Unit" onClose={onClose}>
            <Chips>
                {[null, ...COMMON_UNITS].map(name => (
                    <Chip key={name} title={name ?? 'None'} selected={name === unit} onPress={() => pick(name)} />
                ))}
            </Chips>
            <Fields>
                <TextField
                    label="Another unit"
                    autoCapitalize="none"
                    enterKeyHint="done"
                    value={text}
                    onChangeText={setText}
                    onSubmitEditing={pickTyped}
                    error={error}
                />
                {text.trim() !== '' && <Button title="Use this unit" disabled={!!error} onPress={pickTyped} />}
            </Fields>
        </Sheet>
    );
}
