import { Dimensions } from 'react-native';

const MAX_TAB_LABEL_SCALE = 1.3;

/** react-native-web sets `dir` on each outermost Text and on each TextInput. */
const UNSCALED_TEXT_SELECTOR = ':is([dir="auto"], [dir="auto"] span):not([data-text-scaled])';

function scaleNewText(textScale: number): void {
  const measurements = Array.from(
    document.querySelectorAll<HTMLElement>(UNSCALED_TEXT_SELECTOR),
    (element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      const parentFontSize = getComputedStyle(element.parentElement ?? element).fontSize;
      const isInherited = element.tagName === 'SPAN' && fontSize === parentFontSize;
      return { element, fontSize, lineHeight, isInherited };
    },
  );
  for (const { element, fontSize, lineHeight, isInherited } of measurements) {
    element.dataset.textScaled = '';
    if (isInherited) continue;
    const isTabLabel = element.closest('[role="tablist"]') !== null;
    const scale = isTabLabel ? Math.min(textScale, MAX_TAB_LABEL_SCALE) : textScale;
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}

/**
 * Approximates the system's text size, which react-native-web lacks. The DOM does not carry
 * `maxFontSizeMultiplier`, so only tab labels are capped.
 */
export function applyTextScale(textScale: number): void {
  if (textScale === 1) return;
  Dimensions.get('window').fontScale = textScale;
  Dimensions.addEventListener('change', ({ window }) => (window.fontScale = textScale));
  new MutationObserver(() => scaleNewText(textScale)).observe(document.body, {
    childList: true,
    subtree: true,
  });
}
