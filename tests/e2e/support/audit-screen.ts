import { readFileSync } from 'node:fs';
import { SETTLE_DELAY_MS } from '@/dev/screenshots/tour';

const AXE_SOURCE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

const AXE_RULES = [
  // 7:1
  'color-contrast-enhanced',
  'color-contrast',
  'button-name',
  'aria-command-name',
  'aria-toggle-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'image-alt',
  'label',
];

/** Runs in the page. */
function findLayoutProblems() {
  const problems = [];
  const isDisplayed = (element) => element.getClientRects().length > 0;

  const controls = document.querySelectorAll('button, input, textarea, [role=button], [role=radio], [role=switch]');
  for (const control of Array.from(controls).filter(isDisplayed)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 56) problems.push(`${control.ariaLabel} is ${width} × ${height} dp`);
  }

  for (const control of Array.from(controls).filter(isDisplayed)) {
    const neighbor = control.nextElementSibling;
    if (!Array.from(controls).includes(neighbor)) continue;
    const [first, second] = [control.getBoundingClientRect(), neighbor.getBoundingClientRect()];
    const gap = Math.max(second.left - first.right, second.top - first.bottom);
    if (Math.round(gap) < 8) problems.push(`${control.ariaLabel} is ${gap} dp from the next control`);
  }

  for (const text of Array.from(document.querySelectorAll('[dir]')).filter(isDisplayed)) {
    const isClipped = text.getBoundingClientRect().right > innerWidth || text.scrollWidth > text.clientWidth + 1;
    if (isClipped && text.tagName !== 'INPUT') problems.push(`"${text.textContent}" is clipped`);
    if (parseFloat(getComputedStyle(text).fontSize) < 16) problems.push(`"${text.textContent}" is under 16 sp`);
  }
  return problems;
}

/** Returns the screen's faults in touch target size and spacing, clipping, text size, contrast and labelling. */
export async function auditScreen(page) {
  // A hovered or fading control has neither of its two real colours.
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_DELAY_MS);
  if (!(await page.evaluate('Boolean(window.axe)'))) await page.evaluate(AXE_SOURCE);
  const violations = await page.evaluate(
    (runOnly) => window.axe.run({ runOnly, resultTypes: ['violations'] }).then((results) => results.violations),
    AXE_RULES,
  );
  const axeProblems = violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
  return [...(await page.evaluate(findLayoutProblems)), ...axeProblems];
}
