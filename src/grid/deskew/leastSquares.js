/** Solves the symmetric positive definite system `matrix · x = vector`, overwriting both. */
function solveLinearSystem(matrix, vector) {
    const size = vector.length;
    for (let pivot = 0; pivot < size; pivot++) {
        for (let row = 0; row < size; row++) {
            if (row === pivot) continue;
            const factor = matrix[row][pivot] / matrix[pivot][pivot];
            for (let col = pivot; col < size; col++)
                matrix[row][col] -= factor * matrix[pivot][col];
            vector[row] -= factor * vector[pivot];
        }
    }
    return vector.map((value, index) => value / matrix[index][index]);
}

export function getDotProduct(first, second) {
    let sum = 0;
    for (let index = 0; index < first.length; index++) sum += first[index] * second[index];
    return sum;
}

/**
 * Returns the coefficients for which `terms · coefficients` is nearest to `target` over all
 * equations (weighted ridge regression).
 * @param {{terms: number[], target: number, weight: number}[]} equations
 * @param {number[]} priorDeviations - The expected magnitude of each coefficient.
 */
export function fitLeastSquares(equations, priorDeviations) {
    const size = priorDeviations.length;
    const vector = priorDeviations.map(() => 0);
    const matrix = priorDeviations.map((deviation, row) =>
        vector.map((_, col) => (row === col ? 1 / deviation ** 2 : 0)),
    );
    for (const { terms, target, weight } of equations) {
        for (let row = 0; row < size; row++) {
            const weightedTerm = weight * terms[row];
            const matrixRow = matrix[row];
            vector[row] += weightedTerm * target;
            for (let col = 0; col < size; col++) matrixRow[col] += weightedTerm * terms[col];
        }
    }
    return solveLinearSystem(matrix, vector);
}
