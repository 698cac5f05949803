const TOTAL_WORDS =
    '(?:sub-?\\s?|grand |sous-)?totals?|sum|(?:zwischen)?summe|gesamt|totaal|totale|summa|razem|合計|合计';
const AMOUNT_WORDS = 'due|amount|payable|to pay|price|cost|value|net|gross|(?:inc|ex)\\w*\\.? \\w+';
const DEDUCTION_WORDS =
    'less|discount|rebate|deposit|paid|refund|voucher|coupon|saving|credit|rabatt|remise';

const PLAIN_TOTAL = new RegExp(`^(?:${TOTAL_WORDS})(?: (?:${AMOUNT_WORDS}))*[^a-z]*$`, 'i');
const TOTAL_START = new RegExp(`^(?:${TOTAL_WORDS})(?![a-z])`, 'i');
/** The word is the label's first or second, as in "Less deposit" and "10% discount". */
const DEDUCTION = new RegExp(`^(?:\\S+ )?(?:${DEDUCTION_WORDS})`, 'i');
const TOTAL_END = /^\stotal:?$|^.\stotal$/i;
const TOTAL_END_LENGTH = ' total:'.length;

/**
 * Returns what `text` says of its row: 'total'; 'qualifiedTotal' for "Total sales" or "Fat, total",
 * which may be an ordinary item; 'deduction' for a discount; or null.
 */
export function classifyRowLabel(text) {
    if (TOTAL_START.test(text)) {
        return PLAIN_TOTAL.test(text) ? 'total' : 'qualifiedTotal';
    }
    if (DEDUCTION.test(text)) {
        return 'deduction';
    }
    return TOTAL_END.test(text.slice(-TOTAL_END_LENGTH)) ? 'qualifiedTotal' : null;
}
