import { AxeBuilder } from '@axe-core/playwright';

/** Runs in the page. Finds small targets, and text that runs off the screen or out of its card. */
function layoutFaults() {
  const faults = [];
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'),
    );

  for (const target of shown(
    'button, input, textarea, [role=tab], [role=radio], [role=checkbox]',
  )) {
    const { width, height } = target.getBoundingClientRect();
    if (Math.min(width, height) < 43.9) faults.push(`small target: ${target.ariaLabel}`);
  }

  for (const text of shown('[dir=auto]')) {
    let frame = text.parentElement;
    while (getComputedStyle(frame).overflowX === 'visible') frame = frame.parentElement;
    if (getComputedStyle(frame).overflowX === 'auto') continue;
    const [box, bounds] = [text, frame].map((element) => element.getBoundingClientRect());
    if (box.left < bounds.left - 1 || box.right > bounds.right + 1) {
      faults.push(`clipped text: ${text.textContent}`);
    }
  }
  return faults;
}

/** Everything serious that is wrong with the screen on show. */
export async function faultsOn(page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return [
    ...violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
    ...(await page.evaluate(layoutFaults)),
  ];
}
