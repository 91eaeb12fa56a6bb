import {type ReactElement, useEffect, useState} from 'react';
import {BackHandler, Platform} from 'react-native';
import {Button, ErrorText, Fields, TextField} from '../../components';
import {requestCode, selectServer, useAppSelector, verifyCode} from '../../store';
import {useToast} from '../../utils/navigation';
import {codeStyle} from './codeStyle';
import {Heading} from './Heading';
import {useCall} from './useCall';

const CODE_LENGTH = 6;

export type Delivery = 'console' | 'email';

interface Props {
    email: string;
    delivery: Delivery;
    onBack: () => void;
}

/** The code in what was typed or pasted, which may be a whole line with other numbers in it. */
function digitsOf(text: string): string {
    return text.match(/\b\d{6}\b/g)?.pop() ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);
}

export function CodeStep({email, delivery, onBack}: Props): ReactElement {
    const server = useAppSelector(selectServer);
    const toast = useToast();
    const [code, setCode] = useState('');
    const [isShort, setIsShort] = useState(false);
    const verifying = useCall();
    const resending = useCall();

    useEffect(() => {
        if (Platform.OS === 'web') {
            return undefined;
        }
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onBack();
            return true;
        });
        return () => subscription.remove();
    }, [onBack]);

    function verify(digits: string): void {
        // A short code would only use up one of the tries.
        setIsShort(digits.length < CODE_LENGTH);
        if (digits.length === CODE_LENGTH) {
            void verifying.run(verifyCode({email, code: digits}));
        }
    }

    function change(text: string): void {
        const digits = digitsOf(text);
        setCode(digits);
        setIsShort(false);
        verifying.clear();
        resending.clear();
        if (digits.length === CODE_LENGTH && digits !== code) {
            verify(digits);
        }
    }

    async function resend(): Promise<void> {
        change('');
        if ((await resending.run(requestCode({server, email})))?.value) {
            toast('New code sent');
        }
    }

    const problem = verifying.trouble ?? resending.trouble ?? resending.refusal;
    return (
        <>
            <Heading
                icon={delivery === 'email' ? 'email-outline' : 'console'}
                title="Enter your code"
                text={
                    delivery === 'email'
                        ? `We sent a code to ${email}.`
                        : `This server sends no email. Look at the server’s console for the code for ${email}.`
                }
            />
            <Fields>
                <TextField
                    label="Code"
                    hint={`${CODE_LENGTH} digits, good for 10 minutes.`}
                    autoFocus
                    inputMode="numeric"
                    autoComplete="one-time-code"
                    style={codeStyle}
                    value={code}
                    onChangeText={change}
                    onSubmitEditing={() => verify(code)}
                    error={isShort ? `Enter all ${CODE_LENGTH} digits` : verifying.refusal}
                />
                {problem ? <ErrorText>{problem}</ErrorText> : null}
                <Button
                    title={verifying.trouble ? 'Try again' : 'Sign in'}
                    busy={verifying.isBusy}
                    onPress={() => verify(code)}
                />
                <Button kind="secondary" title="Send a new code" busy={resending.isBusy} onPress={resend} />
                <Button kind="plain" title="Use another email" onPress={onBack} />
            </Fields>
        </>
    );
}
