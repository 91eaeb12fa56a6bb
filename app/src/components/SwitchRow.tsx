import type {ReactElement} from 'react';
import type {IconName} from './Icon';
import {Row} from './Row';
import {Toggle} from './Toggle';

interface Props {
    title: string;
    subtitle?: string;
    icon?: IconName;
    value: boolean;
    onChange: (value: boolean) => void;
    disabled?: boolean;
}

export function SwitchRow({value, onChange, ...row}: Props): ReactElement {
    return (
        <Row
            {...row}
            role="switch"
            aria-checked={value}
            onPress={() => onChange(!value)}
            right={<Toggle isOn={value} />}
        />
    );
}
