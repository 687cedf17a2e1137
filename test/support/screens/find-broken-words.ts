/** Returns the words and amounts that span two lines. Domain names and addresses may wrap anywhere. */
export function findBrokenWords(page) {
  return page.evaluate(() => {
    const WORD_PATTERN = /(?<!\S)([a-z]{2,12}|−?\$[\d,.]+)(?!\S)/gi;
    const root = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    const brokenWords = [];
    while (walker.nextNode()) {
      const textNode = walker.currentNode;
      for (const { 0: word, index } of textNode.data.matchAll(WORD_PATTERN)) {
        range.setStart(textNode, index);
        range.setEnd(textNode, index + word.length);
        const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
        if (lineTops.size > 1) brokenWords.push(word);
      }
    }
    return brokenWords;
  });
}
