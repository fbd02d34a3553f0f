/** Functions for `page.evaluate`. Each is serialised, so it cannot use anything outside its body. */

/** Returns the name and size of each control that is under `minimumSize` on either axis. */
export function findSmallTargets(minimumSize: number) {
  const selector = 'a, button, input, [role=button], [role=checkbox], [role=radio], [role=tab]';
  const controls = [...document.querySelectorAll(selector)].filter(
    (control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'),
  );
  if (controls.length === 0) throw new Error('The page has no visible control');
  return controls
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minimumSize)
    .map(
      ({ ariaLabel, textContent, offsetWidth, offsetHeight }) =>
        `${ariaLabel ?? textContent}: ${offsetWidth}×${offsetHeight}`,
    );
}

/** Returns the scroll containers whose content is too wide. The category chips scroll by design. */
export function findHorizontalOverflow() {
  const scrollViews = [...document.querySelectorAll('body *')].filter(
    (element) =>
      /auto|scroll/.test(getComputedStyle(element).overflow) &&
      !element.querySelector(':scope > * > [role=radiogroup]'),
  );
  return [document.documentElement, document.body, ...scrollViews]
    .filter(({ scrollWidth, clientWidth }) => scrollWidth > clientWidth)
    .map(({ tagName, scrollWidth, clientWidth }) => `${tagName}: ${scrollWidth} > ${clientWidth}`);
}

/** Returns each text that leaves its control, or is cut off where scrolling cannot reveal it. */
export function findClippedTexts() {
  const ROUNDING_TOLERANCE = 1;
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right', offset: 'scrollLeft' },
    { overflow: 'overflowY', start: 'top', end: 'bottom', offset: 'scrollTop' },
  ];

  function isClipped(textElement, { overflow, start, end, offset }) {
    const range = document.createRange();
    range.selectNodeContents(textElement);
    const textBox = range.getBoundingClientRect();
    for (let container = textElement; container; container = container.parentElement) {
      const box = container.getBoundingClientRect();
      const overflowValue = getComputedStyle(container)[overflow];
      if (overflowValue === 'auto' || overflowValue === 'scroll') {
        return box[start] - container[offset] - textBox[start] > ROUNDING_TOLERANCE;
      }
      const isBoundary =
        overflowValue !== 'visible' || container.matches('a, button, [aria-checked]');
      const excess = Math.max(box[start] - textBox[start], textBox[end] - box[end]);
      if (isBoundary && excess > ROUNDING_TOLERANCE) return true;
    }
    return false;
  }

  // react-native-web sets dir="auto" on every Text.
  const textElements = [...document.querySelectorAll('[dir=auto]')].filter(
    (element) =>
      element.textContent && element.checkVisibility() && !element.closest('[aria-hidden=true]'),
  );
  if (textElements.length === 0) throw new Error('The page has no visible text');
  return textElements
    .filter((element) => AXES.some((axis) => isClipped(element, axis)))
    .map(({ textContent }) => textContent);
}

/** Multiplies each font size and line height by `factor`. Icons keep their size, as on a phone. */
export function scaleTexts(factor: number) {
  const measurements = [...document.querySelectorAll('[dir=auto]:not([aria-hidden=true])')].map(
    (element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    },
  );
  for (const { element, fontSize, lineHeight } of measurements) {
    element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
  }
}

/** Returns the longest distance that the page or one of its scroll views can scroll vertically. */
export function measureVerticalOverflow() {
  const scrollViews = [...document.querySelectorAll('body *')].filter((element) =>
    /auto|scroll/.test(getComputedStyle(element).overflowY),
  );
  return Math.max(
    ...[document.body, ...scrollViews].map((view) => view.scrollHeight - view.clientHeight),
  );
}

export function countRenderedLines(textElement: Element) {
  const range = document.createRange();
  range.selectNodeContents(textElement);
  return new Set([...range.getClientRects()].map(({ top }) => Math.round(top))).size;
}

/** Returns each text that lies under the top inset, or stays under the bottom one after scrolling. */
export function findTextsUnderInsets({ top, bottom }: { top: number; bottom: number }) {
  function measureRemainingScroll(textElement) {
    let distance = 0;
    for (let container = textElement; container; container = container.parentElement) {
      if (/auto|scroll/.test(getComputedStyle(container).overflowY)) {
        distance += container.scrollHeight - container.clientHeight;
      }
    }
    return distance;
  }

  for (const element of document.querySelectorAll('body *')) element.scrollTop = 0;
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => element.checkVisibility())
    .filter((element) => {
      const box = element.getBoundingClientRect();
      return box.top < top || box.bottom - measureRemainingScroll(element) > innerHeight - bottom;
    })
    .map(({ textContent }) => textContent);
}
