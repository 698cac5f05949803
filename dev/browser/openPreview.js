export const PHONE_VIEWPORT = { width: 390, height: 844 };

const ACTION_TIMEOUT_MS = 90_000;

/**
 * Opens the preview at `url`, without the phone frame, in a new context with empty storage.
 * `parameters` are URL parameters, `onContext(context)` runs before the first request, and the
 * other options go to `browser.newContext`.
 */
export async function openPreview(browser, url, { parameters, onContext, ...contextOptions } = {}) {
    const context = await browser.newContext({
        viewport: PHONE_VIEWPORT,
        locale: 'en-GB',
        ...contextOptions,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    // Fast Refresh would reset the app whenever a source file is saved during a run.
    await context.routeWebSocket(/\/(hot|message)$/, () => {});
    await onContext?.(context);

    const page = await context.newPage();
    const [bundleResponse] = await Promise.all([
        page.waitForResponse(/index\.bundle/),
        page.goto(`${url}/?${new URLSearchParams({ frame: 'off', ...parameters })}`),
    ]);
    if (!bundleResponse.ok()) {
        const details = await (await fetch(bundleResponse.url())).text();
        throw new Error(`Metro could not build the bundle: ${details}`);
    }
    return page;
}
