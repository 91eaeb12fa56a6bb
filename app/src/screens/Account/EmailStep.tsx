import {type ReactElement, useState} from 'react';
import {Platform} from 'react-native';
import {Button, ErrorText, Fields, TextField} from '../../components';
import {requestCode, selectServer, useAppSelector} from '../../store';
import type {Delivery} from './CodeStep';
import {Heading} from './Heading';
import {useCall} from './useCall';

// A page may talk only to the server that it came from.
const CAN_CHANGE_SERVER = Platform.OS !== 'web';

interface Props {
    email: string;
    onChangeEmail: (email: string) => void;
    onSent: (delivery: Delivery) => void;
}

export function EmailStep({email, onChangeEmail, onSent}: Props): ReactElement {
    const knownServer = useAppSelector(selectServer);
    const [server, setServer] = useState(knownServer);
    const [asksForServer, setAsksForServer] = useState(!knownServer);
    const {run, isBusy, refusal, trouble, clear} = useCall();

    async function send(): Promise<void> {
        const sent = await run(requestCode({server, email}));
        if (sent?.value) {
            onSent(sent.value.delivery);
        }
    }

    const field = {
        autoCapitalize: 'none',
        autoCorrect: false,
        enterKeyHint: 'send',
        onSubmitEditing: send,
        onChange: clear,
    } as const;
    return (
        <>
            <Heading
                icon="fridge-outline"
                title="Shared Kitchen"
                text="One grocery list, kitchen and meal plan for everyone at home."
            />
            <Fields>
                <TextField
                    {...field}
                    label="Email"
                    hint="You sign in with a one-time code. There is no password."
                    inputMode="email"
                    autoComplete="email"
                    value={email}
                    onChangeText={onChangeEmail}
                    error={refusal}
                />
                {asksForServer && (
                    <TextField
                        {...field}
                        label="Server address"
                        hint="Ask whoever runs your household’s server."
                        placeholder="kitchen.example.com"
                        inputMode="url"
                        value={server}
                        onChangeText={setServer}
                        error={trouble}
                    />
                )}
                {trouble && !asksForServer ? <ErrorText>{trouble}</ErrorText> : null}
                <Button title={trouble ? 'Try again' : 'Send code'} busy={isBusy} onPress={send} />
                {CAN_CHANGE_SERVER && !asksForServer && (
                    <Button kind="plain" title="Use another server" onPress={() => setAsksForServer(true)} />
                )}
            </Fields>
        </>
    );
}
