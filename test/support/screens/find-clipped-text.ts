/**
 * Returns the texts that extend sideways beyond a clipping ancestor or the viewport. An ellipsis
 * and a horizontal scroller are deliberate, and do not count.
 */
export function findClippedText(page) {
  return page.evaluate(() => {
    const TOLERANCE_PX = 1;
    const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    const clippedTexts = [];
    while (walker.nextNode()) {
      const textNode = walker.currentNode;
      range.selectNodeContents(textNode);
      const { left, right, width } = range.getBoundingClientRect();
      if (width === 0) continue;
      for (let element = textNode.parentElement; element; element = element.parentElement) {
        const { overflowX, overflowY, textOverflow } = getComputedStyle(element);
        if (textOverflow === 'ellipsis' || (overflowX === 'auto' && overflowY === 'hidden')) break;
        if (overflowX === 'visible' && element !== document.documentElement) continue;
        const bounds = element.getBoundingClientRect();
        if (left < bounds.left - TOLERANCE_PX || right > bounds.right + TOLERANCE_PX) {
          clippedTexts.push(textNode.data);
          break;
        }
      }
    }
    return clippedTexts;
  });
}
