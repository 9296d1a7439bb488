import type { Locator, Page } from '@playwright/test';

const TOUCH_STEP_COUNT = 24;
const SWIPE_DISTANCE_PX = 280;

interface Point {
    x: number;
    y: number;
}

export async function getCenter(locator: Locator): Promise<Point> {
    // A trial tap waits until the element has stopped moving.
    await locator.tap({ trial: true });
    const { x, y, width, height } = (await locator.boundingBox())!;
    return { x: x + width / 2, y: y + height / 2 };
}

/** Puts a finger on the start point and moves it, one step a frame. Returns a function that lifts it. */
export async function startTouchDrag(
    page: Page,
    { x, y }: Point,
    offset: Point,
): Promise<() => Promise<void>> {
    const session = await page.context().newCDPSession(page);
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x, y }] });
    for (let step = 1; step <= TOUCH_STEP_COUNT; step += 1) {
        const fraction = step / TOUCH_STEP_COUNT;
        await page.evaluate(() => new Promise(requestAnimationFrame));
        await session.send('Input.dispatchTouchEvent', {
            type: 'touchMove',
            touchPoints: [{ x: x + offset.x * fraction, y: y + offset.y * fraction }],
        });
    }
    return async () => {
        await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
        await session.detach();
    };
}

/** Drags a row to the left with a real touch. */
export async function swipeRow(page: Page, row: Locator): Promise<void> {
    const { x, y } = await getCenter(row);
    const start = { x: x + SWIPE_DISTANCE_PX / 2, y };
    const liftFinger = await startTouchDrag(page, start, { x: -SWIPE_DISTANCE_PX, y: 0 });
    await liftFinger();
}
