import type {Home} from '@kitchen/core';
import type {ReactElement} from 'react';
import {Row} from '../../components';
import {useAppSelector} from '../../store';
import {useNavigation} from '../../utils/navigation';
import {Invites} from './Invites';
import {Leaving} from './Leaving';
import {Members} from './Members';
import {selectIsOwner} from './selectors';

export function HomeRows({home}: {home: Home}): ReactElement {
    const {openModal} = useNavigation();
    const isOwner = useAppSelector(selectIsOwner);
    return (
        <>
            {isOwner ? (
                <>
                    <Row
                        icon="home-outline"
                        title={home.name}
                        aria-label={`${home.name}. Rename home`}
                        chevron
                        onPress={() => openModal('Settings/RenameHome')}
                    />
                    <Invites home={home} />
                </>
            ) : (
                <Row icon="home-outline" title={home.name} subtitle="Its owner can invite more people" />
            )}
            <Members home={home} />
            <Leaving home={home} />
        </>
    );
}
