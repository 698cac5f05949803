import TextRecognition from '../../modules/text-recognition/index.js';
import { recogniser } from '../../src/api/recogniser.js';

jest.mock('../../modules/text-recognition/index.js', () => ({
    recognise: jest.fn(),
    listLanguages: jest.fn(),
}));

const VISION_SPACE = { width: 1, height: 1, isYAxisUp: true };
const ML_KIT_SPACE = { width: 800, height: 400, isYAxisUp: false };

function createCorners(left, top, right, bottom) {
    return [
        { x: left, y: top },
        { x: right, y: top },
        { x: right, y: bottom },
        { x: left, y: bottom },
    ];
}

function createLine(corners, words = []) {
    return { text: 'Unit price', confidence: 0.5, corners, words };
}

function recogniseLines(coordinateSpace, lines, language = 'auto') {
    TextRecognition.recognise.mockResolvedValue({ ...coordinateSpace, lines });
    return recogniser.recognise('file:///page.jpg', language);
}

test("Vision's bottom-left origin becomes top-left", async () => {
    const lines = await recogniseLines(VISION_SPACE, [
        createLine(createCorners(0.25, 0.875, 0.75, 0.75)),
    ]);
    expect(lines).toEqual([
        {
            text: 'Unit price',
            confidence: 0.5,
            bbox: { x: 0.25, y: 0.125, w: 0.5, h: 0.125 },
            corners: createCorners(0.25, 0.125, 0.75, 0.25),
        },
    ]);
});

test("ML Kit's pixels become fractions of the image", async () => {
    const [line] = await recogniseLines(ML_KIT_SPACE, [
        createLine(createCorners(200, 50, 600, 100)),
    ]);
    expect(line.bbox).toEqual({ x: 0.25, y: 0.125, w: 0.5, h: 0.125 });
});

test('upside-down text has a box of positive size', async () => {
    const [line] = await recogniseLines(ML_KIT_SPACE, [
        createLine(createCorners(600, 100, 200, 50)),
    ]);
    expect(line.bbox).toEqual({ x: 0.25, y: 0.125, w: 0.5, h: 0.125 });
});

test('a box is clipped to the image', async () => {
    const [line] = await recogniseLines(ML_KIT_SPACE, [
        createLine(createCorners(-80, 300, 400, 450)),
    ]);
    expect(line.bbox).toEqual({ x: 0, y: 0.75, w: 0.5, h: 0.25 });
});

test('corners outside the image are not clipped', async () => {
    const [line] = await recogniseLines(ML_KIT_SPACE, [
        createLine(createCorners(-80, 300, 400, 450)),
    ]);
    expect(line.corners).toEqual(createCorners(-0.1, 0.75, 0.5, 1.125));
});

test('a word has its own box and confidence', async () => {
    const word = { text: 'Unit', confidence: 0.9, corners: createCorners(200, 50, 400, 100) };
    const [line] = await recogniseLines(ML_KIT_SPACE, [
        createLine(createCorners(200, 50, 600, 100), [word]),
    ]);
    expect(line.words).toEqual([
        { text: 'Unit', confidence: 0.9, bbox: { x: 0.25, y: 0.125, w: 0.25, h: 0.125 } },
    ]);
});

test.each([
    ['no corners', []],
    ['an empty box', createCorners(0, 0, 0, 0)],
])('a line has no word list when one word has %s', async (description, corners) => {
    const words = [
        { text: 'Unit', confidence: 0.9, corners: createCorners(200, 50, 400, 100) },
        { text: 'price', confidence: 0.9, corners },
    ];
    const [line] = await recogniseLines(ML_KIT_SPACE, [
        createLine(createCorners(200, 50, 600, 100), words),
    ]);
    expect(line).not.toHaveProperty('words');
});

test('a line without corners is omitted', async () => {
    expect(await recogniseLines(ML_KIT_SPACE, [createLine([])])).toEqual([]);
});

test.each([
    ['auto', null],
    ['de-DE', 'de-DE'],
])('the language %s is passed as %s', async (language, expectedCode) => {
    await recogniseLines(VISION_SPACE, [], language);
    expect(TextRecognition.recognise).toHaveBeenLastCalledWith('file:///page.jpg', expectedCode);
});

test('languages are sorted by name', async () => {
    TextRecognition.listLanguages.mockResolvedValue([
        { code: 'de-DE', name: 'German' },
        { code: 'zh-Hans', name: 'Chinese' },
    ]);
    const languages = await recogniser.listLanguages();
    expect(languages.map(({ name }) => name)).toEqual(['Chinese', 'German']);
});
