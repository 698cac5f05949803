/** What Add page tells the user. `join` is the result of joinPage. */
import { MAX_COL_COUNT, MAX_ROW_COUNT } from '../../sheet/limits.js';
import { formatCount } from '../../utilities/formatCount.js';

/** Formats the counts that are not 0: "12 rows", "1 column", "12 rows and 1 column". */
function formatSize(rowCount, colCount) {
    return [
        rowCount > 0 && formatCount(rowCount, 'row'),
        colCount > 0 && formatCount(colCount, 'column'),
    ]
        .filter(Boolean)
        .join(' and ');
}

export function describeJoin(join) {
    return `${formatSize(join.addedRowCount, join.addedColCount)} added`;
}

export function buildRepeatsDialog(repeatedRowCount) {
    return {
        title: formatCount(repeatedRowCount, 'repeated row'),
        message: 'The new page starts with rows that this scan ends with. The photos may overlap.',
        actions: [
            { id: 'remove', label: 'Remove repeats' },
            { id: 'keep', label: 'Keep all rows' },
            { id: 'cancel', label: 'Cancel' },
        ],
    };
}

export function buildOverflowDialog({ addedRowCount, overflowRowCount, overflowColCount }) {
    const limit = formatSize(
        overflowRowCount > 0 ? MAX_ROW_COUNT : 0,
        overflowColCount > 0 ? MAX_COL_COUNT : 0,
    );
    const overflow = formatSize(overflowRowCount, overflowColCount);
    return {
        title: 'This page doesn’t fit',
        message: `A scan holds up to ${limit}, so ${overflow} of this page would be left out.`,
        actions: [
            { id: 'newScan', label: 'Put page in a new scan' },
            addedRowCount > 0 && { id: 'append', label: 'Add what fits' },
            { id: 'cancel', label: 'Cancel' },
        ].filter(Boolean),
    };
}
