/** Splits lines of cells separated by "|" into rows of text. */
function parseRows(text) {
    return text
        .trim()
        .split('\n')
        .map((line) => line.split('|').map((cell) => cell.trim()));
}

export const SUPPLIER_PRICES = parseRows(`
    Item       | Qty | Price | Total  | Code
    Oat flour  | 12  | 3.40  | 40.80  | 00417
    Rye flour  | 8   | 2.95  | 23.60  | 00422
    Butter     | 20  | 6.10  | 122.00 | 01108
    Cane sugar | 15  | 1.85  | 27.75  | 00731
    Dry yeast  | 30  | 0.60  | 18.00  | 00090
    Sea salt   | 6   | 1.20  | 7.20   | 00112
    Almonds    | 4   | 11.50 | 46.00  | 02245
    Cocoa      | 5   | 8.25  | 41.25  | 02301
    Vanilla    | 2   | 14.00 | 28.00  | 02377
    Honey      | 9   | 5.75  | 51.75  | 01950
    Walnuts    | 3   | 12.40 | 37.20  | 02250
`);

export const FRUIT_ORDER = parseRows(`
    Fruit   | Boxes | Price
    Apples  | 12    | 18.50
    Pears   | 40    | 21.75
    Lemons  | 25    | 16.20
    Oranges | 36    | 19.90
`);

export const STATEMENT_PAGES = [
    parseRows(`
        Date   | Description      | Paid out | Paid in  | Balance
        02 Mar | Opening balance  |          |          | 2,480.00
        03 Mar | Workshop rent    | 850.00   |          | 1,630.00
        04 Mar | Card takings     |          | 642.35   | 2,272.35
        05 Mar | Flour delivery   | 218.40   |          | 2,053.95
        06 Mar | Electricity      | 96.72    |          | 1,957.23
        08 Mar | Card takings     |          | 735.80   | 2,693.03
        09 Mar | Packaging        | 64.25    |          | 2,628.78
        10 Mar | Water rates      | 38.60    |          | 2,590.18
    `),
    parseRows(`
        Date   | Description      | Paid out | Paid in  | Balance
        12 Mar | Market stall fee | 45.00    |          | 2,545.18
        13 Mar | Card takings     |          | 824.65   | 3,369.83
        15 Mar | Dairy delivery   | 172.90   |          | 3,196.93
        16 Mar | Oven repair      | 340.00   |          | 2,856.93
        17 Mar | Catering order   |          | 460.00   | 3,316.93
        18 Mar | Insurance        | 58.34    |          | 3,258.59
        19 Mar | Telephone        | 29.99    |          | 3,228.60
        20 Mar | Card takings     |          | 698.45   | 3,927.05
    `),
    parseRows(`
        Date   | Description      | Paid out | Paid in  | Balance
        23 Mar | Flour delivery   | 236.80   |          | 3,690.25
        24 Mar | Van fuel         | 72.46    |          | 3,617.79
        25 Mar | Card takings     |          | 905.20   | 4,522.99
        26 Mar | Wages            | 1,860.00 |          | 2,662.99
        29 Mar | Account fee      | 12.50    |          | 2,650.49
        30 Mar | Card takings     |          | 587.30   | 3,237.79
    `),
];

export const STOCK_COUNT = parseRows(`
    Shelf | Product            | Expected | Counted
    A-10  | Wood screws, 30 mm | 240      | 236
    A-11  | Wood screws, 50 mm | 180      | 180
    A-12  | Wall plugs         | 500      | 475
    A-14  | Picture hooks      | 64       | 64
    B-20  | Masking tape       | 48       | 45
    B-21  | Sandpaper, fine    | 120      | 120
    B-22  | Sandpaper, coarse  | 90       | 86
    B-25  | Paint rollers      | 32       | 32
    C-30  | Cable ties         | 350      | 342
    C-32  | Door hinges        | 56       | 56
    C-33  | Shelf brackets     | 74       | 70
    C-36  | Work gloves        | 28       | 27
    D-40  | Tape measures      | 18       | 18
`);

export const SHOPPING_LIST = parseRows(`
    Baking paper
    Piping bags
    Cake boxes
    Brown string
    Paper labels
    Oven gloves
`);
