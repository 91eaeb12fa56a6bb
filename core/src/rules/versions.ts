export interface Versioned {
    version: number;
    history: number;
}

export interface Basis {
    id: string;
    version: number;
    history?: number;
}

export const FIRST_VERSION: Versioned = {version: 1, history: 0};

export function basisOf({id, version, history}: Versioned & {id: string}): Required<Basis> {
    return {id, version, history};
}

export function isCurrent(basis: Basis, row: Versioned): boolean {
    return basis.version === row.version && (basis.history ?? row.history) === row.history;
}

/** The row's next version. Fields left undefined keep their value. */
export function revise<R extends Versioned>(row: R, fields: Partial<R>, changeId: string): R {
    return {
        ...row,
        ...Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined)),
        version: row.version + 1,
        history: (row.history + parseInt(changeId.slice(-8), 16)) % 2 ** 31,
    };
}
