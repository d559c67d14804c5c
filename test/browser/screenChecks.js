import { readFileSync } from 'node:fs';

const AXE = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');

// `wallet.balance`, `wallet:title`, `under_review`, `sendCode`, `{{count}}`, or a value that was never filled in.
const RAW_TEXT =
  /^[a-z]+[A-Za-z]*([.:][a-z]\w*)+$|^[a-z]+(_[a-z]+)+$|^[a-z]{2,}([A-Z][a-z]+)+$|\{\{|\bundefined\b|\bNaN\b|\[object /;

/** Waits until fonts and images are in and the layout has stopped moving. What never stops gets about two seconds. */
export const settle = (page) =>
  page.evaluate(async () => {
    const nextFrames = () => new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 60));
    const endsByItself = (animation) => animation.effect.getComputedTiming().endTime < 3000;
    const layoutNow = () => {
      const endless = document.getAnimations().map((animation) => !endsByItself(animation) && animation.effect.target);
      const still = [...document.querySelectorAll('div')].filter(
        (box) => !endless.some((each) => each?.contains?.(box)),
      );
      return JSON.stringify(still.map((box) => box.getBoundingClientRect()));
    };
    const isBusy = () =>
      [...document.images].some((image) => !image.complete && image.loading !== 'lazy') ||
      document.getAnimations().some((animation) => animation.playState === 'running' && endsByItself(animation));

    await document.fonts.ready;
    for (let tries = 0, before = null; tries < 25; tries += 1) {
      await nextFrames();
      const layout = layoutNow();
      if (layout === before && !isBusy()) return;
      before = layout;
    }
  });

async function findAccessFaults(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(AXE);
  const violations = await page.evaluate(async () => {
    // react-native-web takes the role from a modal that another covers. Only the top one can be reached.
    const results = await window.axe.run({ exclude: '[aria-modal]:not([role])' }, { resultTypes: ['violations'] });
    return results.violations;
  });
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html.slice(0, 200)}\n${node.failureSummary}`));
}

async function findRawTexts(page) {
  const texts = await page.evaluate(() => [
    ...document.body.innerText.split(/[\n\t]/),
    ...[...document.querySelectorAll('[aria-label]')].map((element) => element.ariaLabel),
    ...[...document.querySelectorAll('[placeholder]')].map((element) => element.placeholder),
  ]);
  return texts.filter((text) => RAW_TEXT.test(text.trim())).map((text) => `raw key or value: ${text}`);
}

/** Text and controls that cross the side of the window, other than in something that slides sideways. */
export const findOverflow = (page) =>
  page.evaluate(() => {
    const { clientWidth, scrollWidth } = document.documentElement;
    const sticksOut = ({ left, right, width }) => width > 1 && (left < -1 || right > clientWidth + 1);
    function slides(element) {
      if (element === document.body) return false;
      const { overflowX, transform, textOverflow } = getComputedStyle(element);
      const isSlid = Math.abs(new DOMMatrix(transform).e) > 1;
      const isShortened = textOverflow === 'ellipsis' && !sticksOut(element.getBoundingClientRect());
      return ['auto', 'scroll'].includes(overflowX) || isSlid || isShortened || slides(element.parentElement);
    }
    const hasOwnText = (element) => [...element.childNodes].some((node) => node instanceof Text && node.data.trim());

    const faults = [...document.body.querySelectorAll('*')]
      .filter((element) => hasOwnText(element) || element.matches('button, input, textarea, [role=button]'))
      .filter((element) => element.checkVisibility({ visibilityProperty: true, opacityProperty: true }))
      .filter((element) => sticksOut(element.getBoundingClientRect()) && !slides(element))
      .map((element) => element.textContent || element.ariaLabel);
    if (scrollWidth > clientWidth) faults.push('the page itself');
    return faults.map((fault) => `wider than ${clientWidth}: ${fault}`);
  });

/** What no screen may have, the console's included. */
export const findScreenFaults = async (page) => [
  ...(await findAccessFaults(page)),
  ...(await findRawTexts(page)),
  ...(await findOverflow(page)),
];
