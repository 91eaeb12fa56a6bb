import type {ReactElement} from 'react';
import {StatusStrip} from '../../../components';
import {dismissLostEdit, selectLostEdits, selectRows, useAppDispatch, useAppSelector} from '../../../store';
import {choose, useNavigation} from '../../../utils/navigation';
import {type LostText, lostTexts} from './lostEdits';
import {usePhotoKeeper} from './usePhoto';

const CHOICES = [
    {value: 'open', title: 'Open my edit', subtitle: 'Nothing changes until you save it', icon: 'pencil-outline'},
    {value: 'discard', title: 'Discard my edit', icon: 'delete-outline', destructive: true},
] as const;

function LostEditStrip({recipeId, changeIds, fields}: LostText): ReactElement {
    const {openModal} = useNavigation();
    const keeper = usePhotoKeeper();
    const dispatch = useAppDispatch();
    const recipe = useAppSelector(state => selectRows(state).recipes[recipeId]);
    const name = recipe?.name ?? fields.name;
    const isStillShared = fields.visibility === 'private' && recipe?.visibility === 'home';
    const text = `Your edit to ${name ? `“${name}”` : 'a deleted recipe'} was not saved${isStillShared ? ', and it is still shared' : ''}.`;

    async function review(): Promise<void> {
        const choice = await choose('Your unsaved edit', CHOICES);
        if (choice === 'open') {
            openModal('Recipes/Edit', {recipeId, restoresLostEdit: true});
        } else if (choice === 'discard') {
            await keeper.discard(recipeId);
            changeIds.forEach(id => dispatch(dismissLostEdit(id)));
        }
    }

    const action = {title: 'Review', onPress: () => void review()};
    return <StatusStrip icon="file-restore-outline" text={text} action={action} />;
}

/** Offers back text that the server did not take: of one recipe, or of all. */
export function LostEditStrips({recipeId}: {recipeId?: string}): ReactElement[] {
    return lostTexts(useAppSelector(selectLostEdits))
        .filter(lost => !recipeId || lost.recipeId === recipeId)
        .map(lost => <LostEditStrip key={lost.recipeId} {...lost} />);
}
