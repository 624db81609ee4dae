// Runs in the page. react-native-web has no font scale, so this applies the one that a phone applies to each text.
(() => {
  const FONT_SCALE = 2;
  const TEXT_SELECTOR = '[class*="css-text-"], input, textarea';
  const scaledElements = new WeakSet();

  /** react-native-web drops the scaling props, so they are read from the component that rendered `element`. */
  function getFontScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    for (
      let fiber = element[fiberKey]?.return;
      fiber && typeof fiber.type !== 'string';
      fiber = fiber.return
    ) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(FONT_SCALE, maxFontSizeMultiplier);
    }
    return FONT_SCALE;
  }

  function scaleNewElements() {
    const elements = [...document.querySelectorAll(TEXT_SELECTOR)].filter(
      (text) => !scaledElements.has(text),
    );
    // All sizes are read before the first write, because nested text inherits them.
    const measurements = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of measurements) {
      const fontScale = getFontScale(element);
      element.style.fontSize = `calc(${fontSize} * ${fontScale})`;
      if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${fontScale})`;
      scaledElements.add(element);
    }
  }

  new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
})();
