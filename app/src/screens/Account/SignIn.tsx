import {type ReactElement, useState} from 'react';
import {Form, Screen} from '../../components';
import {CodeStep, type Delivery} from './CodeStep';
import {EmailStep} from './EmailStep';

export function SignIn(): ReactElement {
    const [email, setEmail] = useState('');
    const [delivery, setDelivery] = useState<Delivery>();
    return (
        <Screen>
            <Form>
                {delivery ? (
                    <CodeStep email={email.trim()} delivery={delivery} onBack={() => setDelivery(undefined)} />
                ) : (
                    <EmailStep email={email} onChangeEmail={setEmail} onSent={setDelivery} />
                )}
            </Form>
        </Screen>
    );
}
