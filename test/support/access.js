import { createRequire } from 'node:module';

const AXE = createRequire(import.meta.url).resolve('axe-core/axe.min.js');

/** What axe finds serious or critical, by all its rules unless some are named. */
export const axeFaults = async (page, rules) => {
  if (!(await page.evaluate(() => 'axe' in window)))
    await page.addScriptTag({ path: AXE });
  return page.evaluate(async (runOnly) => {
    const inFront = document.querySelector('[aria-modal]') ?? document;
    const { violations } = await window.axe.run(inFront, {
      resultTypes: ['violations'],
      preload: false,
      runOnly,
    });
    return violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .flatMap(({ id, nodes }) =>
        nodes.map(
          ({ html, failureSummary }) =>
            `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')} ${failureSummary}`,
        ),
      );
  }, rules);
};

/** The controls that lack a role, a name or the size of a thumb. */
export const controlFaults = (page) =>
  page.evaluate(() => {
    const LEAST_PX = 43.5;
    const controls = document.querySelectorAll(
      '[tabindex="0"], button, input, a',
    );
    return [...controls]
      .filter(
        (control) =>
          control.checkVisibility({ visibilityProperty: true }) &&
          !control.matches('[aria-modal], [role="presentation"], [inert] *'),
      )
      .flatMap((control) => {
        const name = control.ariaLabel || control.innerText;
        const { width, height } = control.getBoundingClientRect();
        // A section in the editor is as wide as it is long; buttons reach it too.
        const size = control.matches('[aria-current]')
          ? height
          : Math.min(width, height);
        return [
          !control.matches('[role], button, input, a') && `no role: ${name}`,
          !name && `no name: ${control.outerHTML}`,
          size < LEAST_PX && `${width} × ${height}: ${name}`,
        ].filter(Boolean);
      });
  });

/** Missing translations, and blanks that were left unfilled. */
export const wordFaults = async (page) =>
  (await page.locator('#root').innerHTML()).match(
    /\[missing[^\]]*]|{{\w+}}/g,
  ) ?? [];
