import { parseNumberCandidates } from '../numbers.js';
import { LETTERS, replaceLookalikes } from './lookalikes.js';
import { classifyRowLabel } from './rowLabels.js';
import { findTextFault } from './textFaults.js';

/**
 * Token: everything that the flags need and that depends on a cell's text alone.
 * - kind: 'blank', 'number', 'placeholder' (a dash or "n/a" in the position of a value) or 'text'
 * - candidates: the parseNumberCandidates result of a number
 * - repairedText: the number that a text would be without its lookalike letters
 * - shape: a short text that has digits, with every letter as A and every digit as 9
 * - measure: for "12 kg", the token of "12", whose `unitText` is " kg"
 * - label: the classifyRowLabel result
 * - fault: the findTextFault result
 */

const PLACEHOLDER = /^(?:[-–—−_.·…*†‡#/?:xX]+|n[./]?[ad]\.?|nil|none|\([a-z]{1,2}\))$/i;
const MAX_VALUE_LENGTH = 24;
const LETTER = new RegExp(`[${LETTERS}]`, 'g');
/** Without a digit, only these are likelier to be a misread number than a word. */
const MISREAD_DIGITS = /^(?:[OoIl|]|[Oo][.,][Oo]+)$/;
/** A "<" is read as one of these characters; it nearly always precedes a small decimal. */
const MISREAD_LESS_THAN = /^[Cc«‹]\s?(?=0[.,])/;
const MISREAD_DOLLAR = /^S(?=\d[\d,]*\.\d\d$)/;
const VALUE_WITH_UNIT = /^([^\s/]*(?:\d|(?=\s)))(\s?\/?[A-Za-zµ°][A-Za-z/²³]{0,7}\.?)$/;
const DATE_OR_TIME_SUFFIX = /^\s?(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec|[ap]m$|th$)/i;

const BLANK_TOKEN = createToken('blank', '', null);

function createToken(kind, text, candidates) {
    return {
        kind,
        text,
        candidates,
        repairedText: null,
        shape: null,
        measure: null,
        unitText: '',
        label: null,
        fault: null,
    };
}

function repairNumber(text) {
    const repairedText = replaceLookalikes(
        text.replace(MISREAD_LESS_THAN, '<').replace(MISREAD_DOLLAR, '$'),
    );
    return repairedText !== text && parseNumberCandidates(repairedText) ? repairedText : null;
}

function getShape(text) {
    return text.replace(LETTER, 'A').replace(/\d/g, '9');
}

function parseMeasure(text) {
    const match = VALUE_WITH_UNIT.exec(text);
    if (!match || !/\d/.test(match[1]) || DATE_OR_TIME_SUFFIX.test(match[2])) {
        return null;
    }
    const token = parseCellText(match[1]);
    token.unitText = match[2];
    return token;
}

function createTextToken(text) {
    const token = createToken('text', text, null);
    if (text.length <= MAX_VALUE_LENGTH && /\d/.test(text)) {
        token.repairedText = repairNumber(text);
        token.shape = getShape(text);
        token.measure = parseMeasure(text);
    } else if (MISREAD_DIGITS.test(text)) {
        token.repairedText = replaceLookalikes(text);
    }
    token.label = classifyRowLabel(text);
    token.fault = findTextFault(text);
    return token;
}

export function parseCellText(rawText) {
    const text = rawText.trim();
    if (text === '') {
        return BLANK_TOKEN;
    }
    const candidates = parseNumberCandidates(text);
    if (candidates) {
        return createToken('number', text, candidates);
    }
    return PLACEHOLDER.test(text) ? createToken('placeholder', text, null) : createTextToken(text);
}

export function getTokenShape(token) {
    return token.kind === 'number' ? getShape(token.text) : token.shape;
}

export function isValueToken({ kind }) {
    return kind === 'number' || kind === 'text';
}

export function isNumberLike(token) {
    return token.kind === 'number' || token.repairedText !== null;
}
