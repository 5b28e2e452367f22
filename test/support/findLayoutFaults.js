const MIN_TOUCH_TARGET = 44;

/** Lists untranslated text, text that overflows sideways, and controls too small for a thumb. */
export function findLayoutFaults(page) {
  return page.evaluate(minTouchTarget => {
    const faults = [];
    const isShown = element =>
      element.checkVisibility() && !element.closest('[aria-hidden=true], [inert]');
    const queryShown = selector => [...document.querySelectorAll(selector)].filter(isShown);

    for (const element of queryShown('[dir=auto]:not(input, textarea)')) {
      const text = element.textContent;
      const { left, right } = element.getBoundingClientRect();
      const isEllipsized = getComputedStyle(element).textOverflow === 'ellipsis';
      if (/^[a-z]\w*([.:]\w+)+$|^[a-z]+[A-Z]\w*$|\{\{|\b(undefined|NaN)\b/.test(text)) {
        faults.push(`untranslated: ${text}`);
      }
      const overflows = !isEllipsized && element.scrollWidth > element.clientWidth + 1;
      if (overflows || left < -1 || right > window.innerWidth + 1) faults.push(`clipped: ${text}`);
    }

    const controls = queryShown(
      '[role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]',
    );
    for (const { offsetWidth, offsetHeight, ariaLabel, textContent } of controls) {
      if (Math.min(offsetWidth, offsetHeight) < minTouchTarget) {
        faults.push(`${offsetWidth}x${offsetHeight} target: ${ariaLabel ?? textContent}`);
      }
    }
    return faults;
  }, MIN_TOUCH_TARGET);
}
