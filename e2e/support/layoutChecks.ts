// These functions run in the page, so each is self-contained.

/** Returns the controls smaller than 48×48, or narrower than 44 in a row of seven days. */
export function findSmallTargets() {
  const selector =
    'input, textarea, select, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab], [role=slider]';
  return [...document.querySelectorAll(selector)]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .flatMap((element) => {
      const { width, height } = element.getBoundingClientRect();
      const isDay = element.matches('[role=radio]') && !element.closest('[role=radiogroup]');
      const isSmall = width < (isDay ? 44 : 48) - 0.5 || height < 47.5;
      return isSmall ? [`${element.ariaLabel ?? element.textContent}: ${width}×${height}`] : [];
    });
}

/** Returns the texts that extend past the screen or past the box that contains them. */
export function findClippedTexts() {
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => element.checkVisibility() && !element.matches('input, textarea'))
    .filter((element) => {
      const range = document.createRange();
      range.selectNodeContents(element);
      const text = range.getBoundingClientRect();
      const container = element.parentElement.getBoundingClientRect();
      const isAbsolute = getComputedStyle(element).position === 'absolute';
      const [left, right] = isAbsolute ? [0, innerWidth] : [container.left, container.right];
      // A space at the end of a line hangs past its box without being visible.
      const spaceWidth = Math.max(10, 0.3 * parseFloat(getComputedStyle(element).fontSize));
      const tolerance = /\s/.test(element.textContent) ? spaceWidth : 1;
      return (
        text.width > 0 &&
        (text.left < left - 1 || text.right > Math.min(right, innerWidth) + tolerance)
      );
    })
    .map((element) => element.textContent.slice(0, 40));
}

/** Returns the axe-core violations of the rules that also apply to a native app. */
export async function findAxeViolations() {
  const rules = [
    'color-contrast',
    'button-name',
    'label',
    'select-name',
    'role-img-alt',
    'aria-command-name',
    'aria-dialog-name',
    'aria-input-field-name',
    'aria-toggle-field-name',
    'aria-progressbar-name',
    'aria-tab-name',
    'aria-roles',
  ];
  // An open dialog hides the screen behind it, which the scrim dims.
  const root = document.querySelector('[role=dialog]') ?? document;
  const { violations } = await axe.run(root, { runOnly: rules });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
  );
}

/** Returns the checkboxes, radio buttons, switches, tabs and sliders that expose no state. */
export function findStatelessControls() {
  const selector = [
    ':is([role=checkbox], [role=radio], [role=switch]):not([aria-checked], input)',
    '[role=tab]:not([aria-selected])',
    '[role=slider]:not([aria-valuetext])',
  ].join();
  return [...document.querySelectorAll(selector)].map((element) => element.outerHTML.slice(0, 200));
}
