import {type ReactElement, useState} from 'react';
import {Form, Screen} from '../../components';
import {useNavigation, useTopBar} from '../../utils/navigation';
import {HomeForm, type HomePath} from './HomeForm';

/** Home Setup for a solo user who is already in the tabs. */
export function AddHome({path: firstPath}: {path: HomePath}): ReactElement {
    const {close} = useNavigation();
    const [path, setPath] = useState(firstPath);
    useTopBar({title: 'Set up your home'});
    return (
        <Screen>
            <Form>
                <HomeForm path={path} onChangePath={setPath} onDone={close} />
            </Form>
        </Screen>
    );
}
