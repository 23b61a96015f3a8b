/** Runs in the page. Lists clipped text, words broken across lines, and small or unnamed controls. */
export function listLayoutProblems(): string[] {
  const MIN_TOUCH_TARGET = 48;
  const problems: string[] = [];
  const isShown = (element: Element): boolean =>
    element.checkVisibility() && element.getBoundingClientRect().width > 0;

  function isInHorizontalScroller(element: Element | null): boolean {
    if (element === null) return false;
    return (
      getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement)
    );
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node !== null; node = walker.nextNode()) {
    const parent = node.parentElement;
    if (parent === null || !isShown(parent) || isInHorizontalScroller(parent)) continue;
    // A swipe moves a row off the screen on purpose.
    const isSwiped = (parent.closest('button')?.getBoundingClientRect().left ?? 0) < 0;

    for (const word of (node.textContent ?? '').matchAll(/[^ \n/–-]+/g)) {
      const range = new Range();
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const { left, right } = range.getBoundingClientRect();
      const lineCount = new Set(
        [...range.getClientRects()].map((rectangle) => Math.round(rectangle.top)),
      ).size;
      if (lineCount > 1) problems.push(`broken word: ${word[0]}`);
      if (!isSwiped && (left < 0 || right > window.innerWidth))
        problems.push(`off screen: ${word[0]}`);
    }
    if (parent.clientHeight > 0 && parent.scrollHeight > parent.clientHeight + 4)
      problems.push(`clipped: ${node.textContent}`);
    if (parent.clientWidth > 0 && parent.scrollWidth > parent.clientWidth + 1)
      problems.push(`clipped: ${node.textContent}`);
  }

  for (const control of document.querySelectorAll(
    'button, input, [role=radio], [role=link], [role=tab]',
  )) {
    if (!isShown(control)) continue;
    const name = control.ariaLabel ?? '';
    const { width, height } = control.getBoundingClientRect();
    // Seven calendar columns of 48 points do not fit in 320.
    const minWidth = /^\d+\.? \p{L}+ \d{4}/u.test(name)
      ? Math.min(MIN_TOUCH_TARGET, 43)
      : MIN_TOUCH_TARGET;
    if (name === '') problems.push(`unnamed control: ${control.outerHTML.slice(0, 80)}`);
    if (width < minWidth || height < MIN_TOUCH_TARGET)
      problems.push(`small control: ${name}, ${width} × ${height}`);
    if (control instanceof HTMLInputElement && control.scrollWidth > control.clientWidth + 1) {
      problems.push(`clipped input: ${name}`);
    }
  }
  return problems;
}

/** Runs in the page. Returns how far the screen's content extends beyond its scroll view. */
export function measureHiddenHeight(): number {
  const scrollers = [...document.querySelectorAll('div')].filter(
    (element) => element.checkVisibility() && getComputedStyle(element).overflowY === 'auto',
  );
  const scroller = scrollers.at(-1);
  return scroller ? scroller.scrollHeight - scroller.clientHeight : 0;
}
