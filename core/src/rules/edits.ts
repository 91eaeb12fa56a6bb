import type {Row} from '../entities';
import type {EditableTable} from '../protocol';
import {type ChangeContext, mustExist, type Verdict} from './context';
import {type Basis, isCurrent, revise} from './versions';

/** The plain edit: set these fields, unless someone else got there first. */
export function editRow<T extends EditableTable>(
    {draft, changeId}: ChangeContext,
    table: T,
    basis: Basis,
    fields: Partial<Row<T>>,
): Verdict {
    const row = mustExist(draft.get(table, basis.id));
    if (!isCurrent(basis, row)) {
        return {standing: row};
    }
    draft.put(table, revise(row, fields, changeId));
}

export function deleteRow({draft}: ChangeContext, table: EditableTable, basis: Basis): Verdict {
    const row = draft.get(table, basis.id);
    if (row && !isCurrent(basis, row)) {
        return {standing: row};
    }
    draft.remove(table, basis.id);
}
