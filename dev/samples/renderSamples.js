// Renders dev/public/samples/*.jpg and cellBoxes.json. Run it after changing a sample:
// node dev/samples/renderSamples.js
import { readFile, writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { launchBrowser } from '../browser/launchBrowser.js';
import { SAMPLE_IMAGE_SIZE, SAMPLES } from './samples.js';

const JPEG_QUALITY = 72;
const NUMBER_PATTERN = /^[\d.,]*$/;

function renderTurbulence(className, baseFrequency) {
    return `<svg class="${className}">
        <filter id="${className}">
            <feTurbulence type="fractalNoise" baseFrequency="${baseFrequency}" numOctaves="3" />
            <feColorMatrix type="saturate" values="0" />
        </filter>
        <rect width="100%" height="100%" filter="url(#${className})" />
    </svg>`;
}

function renderPaper({ heading, rows, design, pose, fadedPointText }) {
    const isNumeric = (col) => rows.slice(1).every((row) => NUMBER_PATTERN.test(row[col]));
    const renderText = (text) =>
        text === fadedPointText ? text.replace('.', '<small class="faded">.</small>') : text;
    const renderCell = (text, col) =>
        `<td class="${isNumeric(col) ? 'numeric' : ''}"><span>${renderText(text)}</span></td>`;
    const transform = `rotateX(${pose.pitch}deg) rotate(${pose.roll}deg) scale(${pose.scale})`;
    return `<div class="paper ${design}" style="transform: ${transform}">
        ${heading ? `<h1>${heading}</h1>` : ''}
        <table>${rows.map((row) => `<tr>${row.map(renderCell).join('')}</tr>`).join('')}</table>
    </div>`;
}

function renderPage(sample, css) {
    return `<!doctype html><style>${css}</style>
        <body class="${sample.surface}">
            ${renderTurbulence('texture', '0.045 0.002')}
            ${sample.rows.length > 0 ? renderPaper(sample) : ''}
            <div class="lighting"></div>
            ${renderTurbulence('noise', '0.5')}
        </body>`;
}

/** Runs in the page. Returns each cell's text box as [x, y, width, height] in pixels. */
function measureCells() {
    return [...document.querySelectorAll('tr')].map((row) =>
        [...row.querySelectorAll('span')].map((span) => {
            const { x, y, width, height } = span.getBoundingClientRect();
            return [x, y, width, height].map(Math.round);
        }),
    );
}

const css = await readFile(new URL('samplePhoto.css', import.meta.url), 'utf8');
const browser = await launchBrowser();
const page = await browser.newPage({ viewport: SAMPLE_IMAGE_SIZE });
const cellBoxes = {};
for (const sample of SAMPLES) {
    await page.setContent(renderPage(sample, css));
    const path = fileURLToPath(new URL(`../public/samples/${sample.id}.jpg`, import.meta.url));
    await page.screenshot({ path, quality: JPEG_QUALITY });
    cellBoxes[sample.id] = await page.evaluate(measureCells);
}
await browser.close();
await writeFile(new URL('cellBoxes.json', import.meta.url), JSON.stringify(cellBoxes));
