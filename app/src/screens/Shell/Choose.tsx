import type {ReactElement} from 'react';
import {Row, Sheet} from '../../components';
import type {Choice} from '../../utils/navigation/overlays';
import {useAnswer} from './useAnswer';

interface Props {
    title: string;
    choices: readonly Choice<unknown>[];
    onAnswer: (value: unknown) => void;
}

export function Choose({title, choices, onAnswer}: Props): ReactElement {
    const answer = useAnswer(onAnswer);
    return (
        <Sheet title={title} onClose={() => answer(undefined)}>
            {choices.map(({value, destructive, ...row}, index) => (
                <Row key={index} {...row} color={destructive ? 'danger' : undefined} onPress={() => answer(value)} />
            ))}
        </Sheet>
    );
}
