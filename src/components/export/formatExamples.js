const MAX_EXAMPLE_LENGTH = 20;

/** Names the first of `values` and counts the rest: "00742", "00742 and 2 more". */
export function formatExamples(values) {
    const text = values[0].trim();
    const example =
        text.length > MAX_EXAMPLE_LENGTH ? `${text.slice(0, MAX_EXAMPLE_LENGTH)}…` : text;
    return values.length === 1 ? example : `${example} and ${values.length - 1} more`;
}
