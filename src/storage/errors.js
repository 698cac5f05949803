/** `code` is 'WRITE_FAILED', 'SHEET_TOO_LARGE', 'READ_FAILED' or 'SHEET_NOT_FOUND'. */
export class StorageError extends Error {
    constructor(code, message, cause) {
        super(message);
        this.name = 'StorageError';
        this.code = code;
        this.cause = cause;
    }
}

async function runOperation(code, description, operation) {
    try {
        return await operation();
    } catch (error) {
        throw new StorageError(code, `Failed to ${description}: ${error.message}`, error);
    }
}

/** Runs `operation` and reports its failure as a StorageError with code READ_FAILED. */
export function runRead(description, operation) {
    return runOperation('READ_FAILED', description, operation);
}

/** Runs `operation` and reports its failure as a StorageError with code WRITE_FAILED. */
export function runWrite(description, operation) {
    return runOperation('WRITE_FAILED', description, operation);
}

/** Runs a step that every launch repeats, so that its failure need not fail the caller. */
export async function deferFailureToLaunch(operation) {
    try {
        await operation();
    } catch {
        // The stored sheets are consistent without this step, and the next launch retries it.
    }
}
