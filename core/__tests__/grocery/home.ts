import {
    additionOfText,
    applyEdit,
    BUNDLED_REFERENCE,
    createItemIndex,
    type Edit,
    formatAmount,
    grocerySections,
    newId,
    NO_ROWS,
    parseEdit,
    readerOf,
    tickEdit,
    withUpdates,
} from '../../src';

export const TODAY = '2027-01-06';

/** A home of two whose edits go through the real rules. */
export function groceryHome() {
    const [homeId, mum, dad] = [newId(), newId(), newId()];
    let seconds = 0;
    const now = () => new Date(Date.parse(TODAY) + 1000 * seconds++).toISOString();
    const home = {
        mum,
        dad,
        rows: withUpdates(
            NO_ROWS,
            [mum, dad].map(id => ({
                table: 'memberships',
                id,
                after: {id, userId: id, homeId, role: 'member', joinedAt: now()},
            })),
        ),
        index: () => createItemIndex(BUNDLED_REFERENCE, Object.values(home.rows.catalogItems)),
        sections: (today = TODAY) => grocerySections(home.rows, home.index(), today),
        /** Returns the last change's id. */
        apply(edits: Edit[], userId = mum) {
            let id = '';
            for (const edit of edits) {
                id = newId();
                const {result, writes} = applyEdit(
                    readerOf(home.rows),
                    {userId, homeId, now: now()},
                    id,
                    parseEdit(edit),
                );
                if (result.status !== 'applied') {
                    throw new Error(result.reason ?? result.status);
                }
                home.rows = withUpdates(home.rows, writes);
            }
            return id;
        },
        add(text: string, userId = mum) {
            const addition = additionOfText(home.rows, home.index(), text);
            home.apply(addition.edits, userId);
            return addition;
        },
        open: () => [...home.sections().food, ...home.sections().nonFood],
        find: (name: string) => home.open().find(({item}) => item.name === name)!,
        tick: (name: string, day = TODAY) => home.apply([tickEdit(home.find(name).line, day)]),
        /** The open lines, each as "Eggs 6 (large)". */
        list: () =>
            home
                .open()
                .map(({line, item}) =>
                    [item.name, formatAmount(line.quantity, line.unit), line.note && `(${line.note})`]
                        .filter(Boolean)
                        .join(' '),
                ),
    };
    return home;
}
