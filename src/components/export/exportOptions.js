export const FORMAT_OPTIONS = [
    { value: 'csv', label: 'CSV' },
    { value: 'xlsx', label: 'XLSX' },
];

export const DELIMITER_OPTIONS = [
    { value: ',', label: 'Comma' },
    { value: ';', label: 'Semicolon' },
    { value: '\t', label: 'Tab' },
];
