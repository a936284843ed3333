const MIN_TARGET_SIZE = 44;

/** Lists the controls whose box is smaller than a touch target. */
export function listSmallTargets(page) {
  const selector =
    'button, input, textarea, [role=checkbox], [role=radio], [role=switch], [role=tab], [role=slider]';
  return page
    .locator(selector)
    .filter({ visible: true })
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter((control) => !control.closest('[inert], [aria-hidden=true]'))
          .filter((control) => control.offsetWidth < minSize || control.offsetHeight < minSize)
          .map((control) => control.ariaLabel ?? control.textContent),
      MIN_TARGET_SIZE,
    );
}

/** Lists the texts that are truncated, or that leave an ancestor in a direction it cannot scroll. */
export function listClippedTexts(page) {
  return page
    .locator('div[dir=auto], :is(h1, h2, h3)')
    .filter({ visible: true })
    .evaluateAll((textElements) => {
      const TOLERANCE = 1;

      function isCutByAncestor(element, overflowProperty, startEdge, endEdge) {
        const box = element.getBoundingClientRect();
        for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
          const overflow = getComputedStyle(ancestor)[overflowProperty];
          if (overflow === 'auto' || overflow === 'scroll') return false;
          const bounds = ancestor.getBoundingClientRect();
          const isOutside =
            box[startEdge] < bounds[startEdge] - TOLERANCE ||
            box[endEdge] > bounds[endEdge] + TOLERANCE;
          if (overflow === 'hidden' && isOutside) return true;
        }
        return false;
      }

      function isTruncated(element) {
        // Glyphs can exceed a tight line box, so only half a line or more counts as hidden text.
        const halfLine = parseFloat(getComputedStyle(element).fontSize) / 2;
        return (
          element.scrollWidth > element.clientWidth + TOLERANCE ||
          element.scrollHeight > element.clientHeight + halfLine
        );
      }

      return textElements
        .filter(
          (element) =>
            isTruncated(element) ||
            isCutByAncestor(element, 'overflowX', 'left', 'right') ||
            isCutByAncestor(element, 'overflowY', 'top', 'bottom'),
        )
        .map((element) => element.textContent);
    });
}

/** Doubles all text as a phone's font scale does. Tab labels keep their cap, as on a phone. */
export function doubleTextSize(page) {
  return page.evaluate(() => {
    const { sheet } = document.getElementById('react-native-stylesheet');
    for (const { style } of sheet.cssRules) {
      for (const property of ['fontSize', 'lineHeight']) {
        if (style?.[property].endsWith('px'))
          style[property] = `${parseFloat(style[property]) * 2}px`;
      }
    }
    const tabLabelStyle = document.createElement('style');
    tabLabelStyle.textContent = '[role=tab] [dir=auto] { font-size: 13.8px; line-height: 18px }';
    document.head.append(tabLabelStyle);
  });
}
