/** A double holds no more digits than this exactly. */
export const MAX_DIGIT_COUNT = 15;

function groupDigits(digits, groupSeparator) {
    return digits.replace(/\B(?=(?:\d{3})+$)/g, groupSeparator);
}

/**
 * Writes `value` the way its column does, for a suggestion.
 * @param {object} format - { decimalCount, decimalSeparator, groupSeparator, negativeStyle, prefix,
 *     suffix, isPercent }, where groupSeparator is '' for no grouping.
 */
export function formatNumber(value, format) {
    const fixedText = Math.abs(value).toFixed(format.decimalCount);
    const [integerDigits, fractionDigits] = fixedText.split('.');
    const magnitude = [
        format.prefix,
        groupDigits(integerDigits, format.groupSeparator),
        fractionDigits ? format.decimalSeparator + fractionDigits : '',
        format.isPercent ? '%' : format.suffix,
    ].join('');
    if (value >= 0 || Number(fixedText) === 0) {
        return magnitude;
    }
    if (format.negativeStyle === 'parentheses') {
        return `(${magnitude})`;
    }
    return format.negativeStyle === 'trailing' ? `${magnitude}-` : `-${magnitude}`;
}
