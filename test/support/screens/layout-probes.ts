/**
 * Returns the text and controls that extend sideways beyond their parent's ancestors or the
 * viewport. An ellipsis and a horizontal scroller are deliberate, and do not count.
 */
export function findClippedContent(page) {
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

/** Multiplies font sizes and line heights, but no other length, as a phone's text size setting does. */
export function setFontScale(page, scale) {
  return page.evaluate((fontScale) => {
    const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
    for (const { style } of rules.filter((rule) => rule instanceof CSSStyleRule)) {
      for (const property of ['font-size', 'line-height']) {
        const value = style.getPropertyValue(property);
        if (value.endsWith('px')) style.setProperty(property, `calc(${value} * var(--font-scale))`);
      }
    }
    document.documentElement.style.setProperty('--font-scale', fontScale);
    // react-native-web drops `maxFontSizeMultiplier`, which the tab bar sets.
    document
      .querySelector('[role="tablist"][aria-label="Main"]')
      ?.style.setProperty('--font-scale', Math.min(fontScale, 1.3));
  }, scale);
}
