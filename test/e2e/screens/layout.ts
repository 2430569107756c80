// Both functions run in the page, so they cannot refer to anything outside their own bodies.

/** Imitates the system's text size, which the browser lacks. Each text keeps its own `maxFontSizeMultiplier`. */
export function applyFontScale(fontScale) {
  function getMaxScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    if (!fiberKey) throw new Error(`Element ${element.tagName} has no React fiber to read its props from`);
    for (
      let fiber = element[fiberKey].return;
      fiber && typeof fiber.type !== 'string';
      fiber = fiber.return
    ) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return Infinity;
  }

  const updates = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')]
    .filter((element) => !element.dataset.isScaled)
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, scale: Math.min(fontScale, getMaxScale(element)) };
    });
  for (const { element, fontSize, lineHeight, scale } of updates) {
    element.dataset.isScaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** Returns a description of each visible text that is clipped, broken inside a word, or a raw error. */
export function listTextDefects() {
  const TOLERANCE_PX = 2;
  /** A longer word, such as a URL, may not fit on any line. */
  const MAX_UNBROKEN_WORD_LENGTH = 12;
  const RAW_ERROR_PATTERN = /undefined|NaN|\[object|Firebase|Error:|permission-denied|(auth|functions)\/\w/;

  function isClipped(rectangle, element) {
    const isScrollable = { x: false, y: false };
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const style = getComputedStyle(ancestor);
      // Text with `numberOfLines` is truncated on purpose.
      if (style.textOverflow === 'ellipsis') return false;
      if (style.display === 'contents' || style.display === 'inline') continue;
      isScrollable.x ||= ['auto', 'scroll'].includes(style.overflowX);
      isScrollable.y ||= ['auto', 'scroll'].includes(style.overflowY);
      const box = ancestor.getBoundingClientRect();
      const overflowX = Math.max(box.left - rectangle.left, rectangle.right - box.right);
      const overflowY = Math.max(box.top - rectangle.top, rectangle.bottom - box.bottom);
      if (!isScrollable.x && overflowX > TOLERANCE_PX) return true;
      if (!isScrollable.y && overflowY > TOLERANCE_PX) return true;
      if (style.position === 'fixed') break;
    }
    return false;
  }

  function listNodeDefects(node) {
    const defects = RAW_ERROR_PATTERN.test(node.data) ? [`Raw error: ${node.data}`] : [];
    for (const { 0: word, index } of node.data.matchAll(/[\p{L}\p{N}_]+/gu)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const rectangles = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (rectangles.some((rectangle) => isClipped(rectangle, node.parentElement))) {
        return [`Clipped: "${word}" in "${node.data.slice(0, 40)}"`];
      }
      if (rectangles.length > 1 && word.length <= MAX_UNBROKEN_WORD_LENGTH && !/[@/]/.test(node.data)) {
        defects.push(`Broken word: "${word}" in "${node.data.slice(0, 40)}"`);
      }
    }
    return defects;
  }

  function isPlaceholderClipped(input) {
    const { fontSize, fontFamily, paddingLeft, paddingRight } = getComputedStyle(input);
    const context = document.createElement('canvas').getContext('2d');
    context.font = `${fontSize} ${fontFamily}`;
    const availableWidth = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    return context.measureText(input.placeholder).width > availableWidth;
  }

  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.getElementById('root');
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const defects = [];
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    if (node.parentElement.checkVisibility() && !node.parentElement.closest('svg')) {
      defects.push(...listNodeDefects(node));
    }
  }
  for (const input of root.querySelectorAll('input:placeholder-shown')) {
    if (input.checkVisibility() && isPlaceholderClipped(input)) {
      defects.push(`Clipped placeholder: "${input.placeholder}"`);
    }
  }
  return [...new Set(defects)];
}
