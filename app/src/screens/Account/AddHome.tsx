import type {ReactElement} from 'react';
import {useTopBar} from '../../utils/navigation';
import {HomeSetup} from './HomeSetup';

export function AddHome({path}: {path: 'create' | 'join'}): ReactElement {
    useTopBar({title: path === 'create' ? 'Create home' : 'Join home'});
    return <HomeSetup />;
}
