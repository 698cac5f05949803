/** The precision of printed numbers, and the error that their rounding allows. */

/** Absorbs floating-point error; far below any displayed decimal. */
export const EPSILON = 1e-6;
/** Integer totals below this are taken to sum counts, which are not rounded. */
const MIN_ROUNDED_INTEGER = 99;

/** Returns the value of the last displayed digit: 0.01 for two decimals. */
export function getUnit(decimalCount) {
    return 10 ** -decimalCount;
}

/** Returns the number of displayed digits, without leading zeros. */
export function countDigits({ value, decimalCount }) {
    return String(Math.round(Math.abs(value) / getUnit(decimalCount))).length;
}

export function isCount({ value, decimalCount, isPercent }) {
    return decimalCount === 0 && !isPercent && Math.abs(value) < MIN_ROUNDED_INTEGER;
}

/** Allows about three standard deviations of the error that rounding each addend causes. */
export function getSumTolerance(total, addendCount) {
    if (isCount(total)) {
        return getUnit(0) / 2 + EPSILON;
    }
    const unitCount = Math.floor(Math.min((addendCount + 1) / 2, Math.sqrt(addendCount + 1)));
    return unitCount * getUnit(total.decimalCount) + EPSILON;
}
