/**
 * Runs in the page, so it refers to nothing outside itself. Lists text that is clipped, overflows
 * a box or breaks inside a word, controls under 44 pt or without a name, and squeezed scroll areas.
 */
export function findLayoutProblems() {
  const TOLERANCE = 1.5;
  const MIN_TOUCH_SIZE = 43.5;
  const MIN_SCROLL_HEIGHT = 80;
  const problems = new Set();

  const isScrollable = (overflow) => overflow === 'auto' || overflow === 'scroll';
  // The closed drawer lies to the left of the window.
  const isShown = (element) =>
    element.checkVisibility() && element.getBoundingClientRect().right > 0;

  function isPaintedOrClipping(style) {
    const hasBackground = style.backgroundColor !== 'rgba(0, 0, 0, 0)';
    return hasBackground || style.borderTopWidth !== '0px' || style.overflow !== 'visible';
  }

  function escapesAncestor(rect, element) {
    // A glyph box is taller than its line, so only its middle half must be inside.
    const verticalTolerance = rect.height / 4;
    let canScrollX = false;
    let canScrollY = false;
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const style = getComputedStyle(ancestor);
      canScrollX ||= isScrollable(style.overflowX);
      canScrollY ||= isScrollable(style.overflowY);
      if (!isPaintedOrClipping(style)) continue;
      const box = ancestor.getBoundingClientRect();
      if (!canScrollX && Math.max(box.left - rect.left, rect.right - box.right) > TOLERANCE)
        return true;
      if (!canScrollY && Math.max(box.top - rect.top, rect.bottom - box.bottom) > verticalTolerance)
        return true;
    }
    return false;
  }

  function checkTextNode(node) {
    // A line may break after a hyphen or a slash.
    for (const { 0: word, index } of node.data.matchAll(/[^\s\-/]+/g)) {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const rects = [...range.getClientRects()].filter((rect) => rect.width > 0);
      if (rects.some((rect) => escapesAncestor(rect, node.parentElement))) {
        problems.add(`text is clipped or overflows: "${node.data}"`);
      }
      if (rects.some((rect) => rect.top > rects[0].top + rects[0].height / 2)) {
        problems.add(`word is split across lines: "${word}"`);
      }
    }
    if (getComputedStyle(node.parentElement).textOverflow === 'ellipsis') {
      problems.add(`text can end in an ellipsis: "${node.data}"`);
    }
  }

  function checkControl(control) {
    const name = control.getAttribute('aria-label');
    const { width, height } = control.getBoundingClientRect();
    if (!name) problems.add(`control has no name: "${control.innerText}"`);
    if (Math.min(width, height) < MIN_TOUCH_SIZE)
      problems.add(`control is ${width} × ${height}: "${name}"`);
  }

  for (const element of [...document.body.querySelectorAll('*')].filter(isShown)) {
    [...element.childNodes]
      .filter((node) => node.nodeType === Node.TEXT_NODE)
      .forEach(checkTextNode);
    const isControl = element.matches(
      '[role=button], [role=radio], [role=tab], [role=switch], [role=checkbox]',
    );
    if (isControl && !element.closest('[aria-hidden=true]')) checkControl(element);
    const isScrolling =
      isScrollable(getComputedStyle(element).overflowY) &&
      element.scrollHeight > element.clientHeight + TOLERANCE;
    if (isScrolling && element.clientHeight < MIN_SCROLL_HEIGHT) {
      problems.add(`scroll area is only ${element.clientHeight} pt tall`);
    }
  }
  return [...problems];
}
