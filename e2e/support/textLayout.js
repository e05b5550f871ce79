/**
 * Resolves one line for each visible text that leaves its container or breaks inside a word, and
 * for each of `labels` that is truncated. What users wrote may end in an ellipsis.
 */
export const listTextLayoutFaults = (page, labels) =>
  page.evaluate(appLabels => {
    const TOLERANCE = 2;
    // Email addresses and long numbers may break anywhere.
    const WORD_PATTERN =
      /(?<![\p{L}\d@.])[\p{L}\d:]{2,16}(?![\p{L}\d@]|\.\S)/gu;

    const createRange = (node, start = 0, end = node.length) => {
      const range = new Range();
      range.setStart(node, start);
      range.setEnd(node, end);
      return range;
    };

    const isTruncated = element =>
      getComputedStyle(element).overflowX !== 'visible' &&
      (element.scrollWidth > element.clientWidth ||
        element.scrollHeight > element.clientHeight + TOLERANCE);

    const listWordRanges = node =>
      Array.from(node.data.matchAll(WORD_PATTERN), ({ 0: word, index }) =>
        createRange(node, index, index + word.length),
      );

    /** Compares `box` with each ancestor, up to the first that scrolls or is positioned freely. */
    const isOverflowing = (box, element) => {
      const { display, overflow, position } = getComputedStyle(element);
      if (element === document.body || /auto|scroll/.test(overflow)) {
        return false;
      }
      const bounds = element.getBoundingClientRect();
      const excess = Math.max(
        bounds.left - box.left,
        bounds.top - box.top,
        box.right - bounds.right,
        box.bottom - bounds.bottom,
      );
      return (
        (excess > TOLERANCE && display !== 'contents') ||
        (position !== 'absolute' && isOverflowing(box, element.parentElement))
      );
    };

    const findFault = node => {
      if (isTruncated(node.parentElement)) {
        return appLabels.includes(node.data) ? 'truncated' : null;
      }
      const words = listWordRanges(node);
      if (words.some(word => word.getClientRects().length > 1)) {
        return 'broken word';
      }
      return words.some(word =>
        isOverflowing(word.getBoundingClientRect(), node.parentElement),
      )
        ? 'overflow'
        : null;
    };

    return Array.from(document.querySelectorAll('#root :is(div, span, h1)'))
      .filter(element => element.checkVisibility({ visibilityProperty: true }))
      .flatMap(element => Array.from(element.childNodes))
      .filter(node => node.nodeType === Node.TEXT_NODE)
      .flatMap(node => {
        const fault = findFault(node);
        return fault ? `${fault}: ${node.data.slice(0, 80)}` : [];
      });
  }, labels);
