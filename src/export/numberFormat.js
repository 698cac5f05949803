function quoteLiteral(text) {
    return text ? `"${text.replace(/\s+/g, ' ')}"` : '';
}

/** Returns the Excel format that shows `number` as printed, in the reader's own separators. */
export function buildNumberFormat(number, text) {
    const section =
        quoteLiteral(number.prefix) +
        (number.isGrouped ? '#,##0' : '0') +
        (number.decimalCount > 0 ? `.${'0'.repeat(number.decimalCount)}` : '') +
        (number.isPercent ? '%' : '') +
        quoteLiteral(number.suffix);
    if (number.negativeStyle === 'parentheses') {
        return `${section};\\(${section}\\)`;
    }
    if (number.negativeStyle === 'trailing') {
        return `${section};${section}\\-`;
    }
    return text.includes('+') ? `\\+${section};\\-${section}` : section;
}
