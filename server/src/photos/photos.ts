import {randomBytes} from 'node:crypto';
import {Draft, setRecipePhoto, visibleRecipe} from '@kitchen/core';
import type {Caller} from '../auth/sessions';
import type {Context} from '../Context';
import {LoadedRows} from '../rows/LoadedRows';
import {writeAs} from '../rows/writeAs';
import {isoTime} from '../time';
import {reencode} from './reencode';

/** A recipe's photo, if it has one and the caller may see the recipe. */
export function readPhoto(
    {database}: Context,
    {userId, homeId}: Caller,
    recipeId: string,
): Promise<{jpeg: Buffer; photoPath: string} | undefined> {
    return database.read(async connection => {
        const rows = new LoadedRows(connection, homeId);
        const photoPath = (await rows.run(() => visibleRecipe(rows, userId, recipeId)))?.photoPath;
        if (!photoPath) {
            return undefined;
        }
        const {jpeg} = await connection.db
            .selectFrom('photos')
            .select('jpeg')
            .where('recipeId', '=', recipeId)
            .executeTakeFirstOrThrow();
        return {jpeg, photoPath};
    });
}

export async function savePhoto(context: Context, caller: Caller, recipeId: string, upload: Buffer): Promise<string> {
    const photoPath = `/recipes/${recipeId}/photo?v=${randomBytes(9).toString('base64url')}`;
    // A dry run, so that no image is decoded for someone who may not set it.
    const rows = new LoadedRows(context.database, caller.homeId);
    await rows.run(() =>
        setRecipePhoto(
            {draft: new Draft(rows), userId: caller.userId, now: isoTime(context.now())},
            recipeId,
            photoPath,
        ),
    );
    const jpeg = await reencode(upload);
    await writeAs(context, caller, async ({transaction: {db}, act}) => {
        await act(actor => setRecipePhoto(actor, recipeId, photoPath));
        await db
            .insertInto('photos')
            .values({recipeId, jpeg})
            .onConflict(conflict => conflict.column('recipeId').doUpdateSet(row => ({jpeg: row.ref('excluded.jpeg')})))
            .execute();
    });
    return photoPath;
}

export function removePhoto(context: Context, caller: Caller, recipeId: string): Promise<void> {
    return writeAs(context, caller, async ({transaction: {db}, act}) => {
        await act(actor => setRecipePhoto(actor, recipeId, null));
        await db.deleteFrom('photos').where('recipeId', '=', recipeId).execute();
    });
}
