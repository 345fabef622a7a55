/** Runs in the page, so it can use nothing from outside itself. */
export function layoutFaults(): string[] {
  const TOUCH_TARGET = 44;
  const LEAST_SCROLLING_HEIGHT = 88;
  const ROUNDING = 1;

  const front = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const shown = [...front.querySelectorAll<HTMLElement>('*')].filter(
    (element) => element.checkVisibility() && !element.closest('[inert], svg'),
  );
  const scrolls = (element: Element) => /auto|scroll/.test(getComputedStyle(element).overflowY);
  const canScrollTo = ({ parentElement: parent }: Element): boolean =>
    parent !== null && (scrolls(parent) || canScrollTo(parent));

  function controlFaults(element: HTMLElement): string[] {
    const isNative = element.matches('button, input, textarea');
    const isCustom = element.matches('[tabindex="0"]:not([role="presentation"])') && !scrolls(element);
    if (!isNative && !isCustom) return [];
    const { width, height, left, right, bottom } = element.getBoundingClientRect();
    const name = element.ariaLabel || element.textContent;
    if (!name) return [`${element.outerHTML.slice(0, 80)} has no name`];
    if (!isNative && !element.role) return [`"${name}" has no role`];
    const isBeside = left < -ROUNDING || right > innerWidth + ROUNDING;
    const isBelow = bottom > innerHeight + ROUNDING && !canScrollTo(element);
    if (isBeside || isBelow) return [`"${name}" is outside the window`];
    return Math.min(width, height) < TOUCH_TARGET - 0.01 ? [`"${name}" is ${width} by ${height}`] : [];
  }

  /** The nearest box that would cut text off, or that she would see it spill out of. */
  function frameOf(element: HTMLElement): HTMLElement {
    const { overflowX, backgroundColor } = getComputedStyle(element);
    const isFrame = overflowX !== 'visible' || backgroundColor !== 'rgba(0, 0, 0, 0)';
    return isFrame ? element : frameOf(element.parentElement!);
  }

  function textFaults(text: Text): string[] {
    const element = text.parentElement!;
    if (getComputedStyle(element).textOverflow === 'ellipsis' || element.matches('textarea')) return [];
    const frame = frameOf(element);
    const edges = frame.getBoundingClientRect();
    if (!scrolls(frame) && element.getBoundingClientRect().bottom > edges.bottom + ROUNDING) {
      return [`"${text.data}" is cut off below`];
    }
    // An e-mail address may be longer than any line.
    const words = [...text.data.matchAll(/\S+@\S+|[^\s\-–/]+/g)].filter(([word]) => !word.includes('@'));
    return words.flatMap(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const { left, right } = range.getBoundingClientRect();
      const lines = new Set(
        [...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => top),
      );
      if (lines.size > 1) return `"${word}" is broken in two`;
      return left < edges.left - ROUNDING || right > edges.right + ROUNDING ? `"${word}" overflows` : [];
    });
  }

  function regionFaults(element: HTMLElement): string[] {
    if (element.matches('textarea') || !scrolls(element)) return [];
    const { clientWidth, clientHeight, scrollWidth, scrollHeight, textContent } = element;
    const region = `The region with "${textContent.slice(0, 30)}"`;
    if (scrollWidth > clientWidth + ROUNDING) return [`${region} is too wide`];
    const isSqueezed = clientHeight < Math.min(scrollHeight - ROUNDING, LEAST_SCROLLING_HEIGHT);
    return isSqueezed ? [`${region} is squeezed to ${clientHeight}`] : [];
  }

  return shown.flatMap((element) => [
    ...controlFaults(element),
    ...regionFaults(element),
    ...[...element.childNodes].filter((node) => node instanceof Text).flatMap(textFaults),
  ]);
}
