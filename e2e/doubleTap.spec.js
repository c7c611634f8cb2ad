// Double-taps every control of every scene with a finger. The second tap must change nothing.
import { SCENES } from './support/scenes';
import { expect, middleOf, test } from './support/test';

const CONTROLS =
  'button, [role="radio"], [role="checkbox"], [role="switch"], [role="tab"], [role="link"]';
const MEANT_TO_REPEAT = /^(swatch|back|forward|star|move-(up|down)|(next|previous)-sheet)$/;
const GAP_SECONDS = 0.135;

test.use({ hasTouch: true });
test.setTimeout(300000);

/** Runs in the page. Of a list's like controls it takes the first and the lowest in view. */
function placesOfControls(selector) {
  const dialog = document.querySelector('[aria-modal="true"]');
  const all = [...document.querySelectorAll(selector)];
  const reachable = all.filter(
    (control) =>
      control.checkVisibility() &&
      !control.closest('[aria-hidden="true"], [aria-disabled="true"]') &&
      (!dialog || dialog.contains(control)),
  );
  const kinds = Map.groupBy(reachable, (each) => each.dataset.testid ?? each.textContent);
  return [...kinds].flatMap(([id, like]) => {
    const lowest = like.findLast((each) => each.getBoundingClientRect().bottom < innerHeight - 60);
    return [...new Set([like[0], lowest ?? like[0]])].map((each) => [id, all.indexOf(each)]);
  });
}

/** Runs in the page. What a tap can change: storage, the clipboard, what left, and the screen. */
async function consequences() {
  await new Promise((resolve) => setTimeout(resolve, 150));
  const shown = [...document.querySelectorAll('[data-testid]')]
    .filter((each) => each.checkVisibility() && !each.closest('[data-testid="toast"]'))
    .map((each) => each.dataset.testid + each.ariaChecked);
  return {
    stored: { ...localStorage },
    clipboard: window.written.at(-1),
    sent: top.sent,
    screen: [...new Set(shown)].filter((id) => !id.startsWith('toast')),
  };
}

/** Runs in the page. Tests run side by side, so each notes its own writes to the one clipboard. */
function watchOutlets() {
  window.written = [];
  window.sent = 0;
  window.print = () => top.sent++;
  const { createObjectURL } = URL;
  URL.createObjectURL = (blob) => (top.sent++, createObjectURL(blob));
  const write = navigator.clipboard?.writeText.bind(navigator.clipboard);
  if (write) navigator.clipboard.writeText = (text) => (window.written.push(text), write(text));
}

for (const [scene, definition] of Object.entries(SCENES)) {
  test(`in ${scene}, a double tap is one tap`, async ({ app, context, page }) => {
    await context.addInitScript(watchOutlets);
    const session = await context.newCDPSession(page);
    // The touches carry their own times, so the page can be read at leisure between the two.
    async function touch([x, y], timestamp) {
      const send = (type, touchPoints) =>
        session.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
      await send('touchStart', [{ x, y }]);
      await send('touchEnd', []);
      await expect(page.locator('[role="progressbar"]:visible')).toHaveCount(0);
      let before;
      let after = await page.evaluate(consequences);
      while (JSON.stringify(before) !== JSON.stringify(after)) {
        [before, after] = [after, await page.evaluate(consequences)];
      }
      return after;
    }

    await app.visit(definition);
    const controls = (await page.evaluate(placesOfControls, CONTROLS)).filter(
      ([id]) => !MEANT_TO_REPEAT.test(id) && (scene === 'settings' || !id.startsWith('tab-')),
    );
    expect(controls.length).toBeGreaterThan(0);
    for (const [id, index] of controls) {
      await app.visit(definition);
      const control = page.locator(CONTROLS).nth(index);
      await control.scrollIntoViewIfNeeded();
      const [x, y] = id === 'outside-dialog' ? [360, 28] : await middleOf(control);
      // Well after the taps that set the scene.
      const time = Date.now() / 1000 + 1;
      const afterOne = await touch([x, y], time);
      expect.soft(await touch([x + 3, y - 2], time + GAP_SECONDS), id).toEqual(afterOne);
    }
  });
}
