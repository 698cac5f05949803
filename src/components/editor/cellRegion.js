const getCentre = ({ x, y, w, h }) => ({ x: x + w / 2, y: y + h / 2 });

/** Returns the index nearest to `origin` whose cell satisfies `isMatch`, or -1. */
function findNearestIndex(cells, origin, isMatch) {
    for (let distance = 1; distance < cells.length; distance++) {
        const index = [origin - distance, origin + distance].find(
            (candidate) => cells[candidate] && isMatch(cells[candidate]),
        );
        if (index !== undefined) return index;
    }
    return -1;
}

/** Places an empty cell where its row's nearest box and its column's nearest box cross. */
function estimateRegion(rows, { row, col }) {
    const nearestCol = findNearestIndex(rows[row], col, (cell) => cell.bbox);
    if (nearestCol < 0) return null;
    const { bbox: rowBox, pageIndex } = rows[row][nearestCol];
    const isOnPage = (cell) => cell.bbox && cell.pageIndex === pageIndex;
    const columnCells = rows.map((cells) => cells[col]);
    const nearestRow = findNearestIndex(columnCells, row, isOnPage);
    if (nearestRow < 0) return null;

    // In a tilted photo the row rises or falls between the two columns as the nearest row does.
    const columnBox = columnCells[nearestRow].bbox;
    const diagonalCell = rows[nearestRow][nearestCol];
    const rise = isOnPage(diagonalCell)
        ? getCentre(columnBox).y - getCentre(diagonalCell.bbox).y
        : 0;
    return { pageIndex, box: { x: columnBox.x, y: rowBox.y + rise, w: columnBox.w, h: rowBox.h } };
}

/** Returns `{ pageIndex, box }`, where the cell lies in its photo, or null if that is unknown. */
export function findCellRegion({ rows, imagePaths }, position) {
    const { bbox, pageIndex } = rows[position.row][position.col];
    const region = bbox ? { pageIndex, box: bbox } : estimateRegion(rows, position);
    return region && imagePaths[region.pageIndex] ? region : null;
}

/** Converts a normalised box to a rectangle in an image of `size`, grown by `margin` all round. */
export function scaleBox({ x, y, w, h }, size, margin = 0) {
    return {
        left: x * size.width - margin,
        top: y * size.height - margin,
        width: w * size.width + 2 * margin,
        height: h * size.height + 2 * margin,
    };
}
