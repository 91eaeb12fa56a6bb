import {holdsText, type RecipeFields} from '@kitchen/core';
import {photoKeeperOf} from '../../../services/photos';
import {type AppState, dismissLostEdit, type LostEdit, selectLostEdits, selectRows} from '../../../store';
import {confirm, type Services} from '../../../utils/navigation';
import {changeRecipe, deleteRecipe} from './actions';

/** What the owner wrote of one recipe that the server did not take. */
export interface LostText {
    recipeId: string;
    changeIds: string[];
    fields: Partial<RecipeFields>;
}

export function lostTexts(lostEdits: readonly LostEdit[]): LostText[] {
    const byRecipe = new Map<string, LostText>();
    for (const {change} of lostEdits) {
        if (change.table === 'recipes' && holdsText(change.payload)) {
            const {changeIds = [], fields} = byRecipe.get(change.payload.id) ?? {};
            byRecipe.set(change.payload.id, {
                recipeId: change.payload.id,
                changeIds: [...changeIds, change.id],
                fields: {...fields, ...change.payload},
            });
        }
    }
    return [...byRecipe.values()];
}

function nextWithoutText(state: AppState): LostEdit | undefined {
    return selectLostEdits(state).find(({change}) => change.table === 'recipes' && !holdsText(change.payload));
}

/** A photo that waited behind a failed unshare was picked as private. Only a yes lets the home see it. */
async function askAboutPhoto(services: Services, recipeId: string): Promise<void> {
    const keeper = photoKeeperOf(services);
    const isWaiting = await keeper.hasWaitingPhoto(recipeId);
    const recipe = selectRows(services.store.getState()).recipes[recipeId];
    if (!isWaiting || recipe?.visibility !== 'home') {
        return;
    }
    const isAgreed = await confirm({
        title: 'Let your home see the new photo?',
        message: `“${recipe.name}” is still shared, so your home would see its photo too.`,
        confirm: 'Share photo',
        cancel: 'Discard photo',
    });
    if (!isAgreed) {
        await keeper.discard(recipeId);
    }
}

/** An unshare or a delete that met a meal planned meanwhile is put to the owner again. Returns how to stop. */
export function askAgainWhenRefused(services: Services): () => void {
    const {store} = services;
    let isAsking = false;

    async function askNext(): Promise<void> {
        const lost = isAsking ? undefined : nextWithoutText(store.getState());
        if (!lost) {
            return;
        }
        isAsking = true;
        const {change, result} = lost;
        const recipe = selectRows(store.getState()).recipes[change.payload.id];
        if (recipe && change.op === 'delete') {
            await deleteRecipe(services, recipe.id);
        } else if (recipe?.visibility === 'home' && result.code === 'recipe_planned') {
            await changeRecipe(services, recipe.id, {visibility: 'private'});
        }
        if ('visibility' in change.payload && change.payload.visibility === 'private') {
            await askAboutPhoto(services, change.payload.id);
        }
        isAsking = false;
        store.dispatch(dismissLostEdit(change.id));
    }

    const unsubscribe = store.subscribe(() => void askNext());
    void askNext();
    return unsubscribe;
}
