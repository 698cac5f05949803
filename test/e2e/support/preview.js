import assert from 'node:assert/strict';
import { after, before } from 'node:test';

import { openPreview } from '../../../dev/browser/openPreview.js';
import { startSession } from '../../../dev/browser/startSession.js';

/**
 * Starts one server and browser for the calling test file. Returns `openApp(testContext, options)`,
 * which opens a page with empty storage and fails the test if the page throws an uncaught error.
 */
export function setUpPreview() {
    let session;
    before(async () => {
        session = await startSession();
    });
    after(() => session?.stop());

    return async function openApp(testContext, options) {
        const page = await openPreview(session.browser, session.url, options);
        testContext.after(async () => {
            const pageErrors = await page.pageErrors();
            await page.context().close();
            assert.deepEqual(pageErrors, []);
        });
        return page;
    };
}
