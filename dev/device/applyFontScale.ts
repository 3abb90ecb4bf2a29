import { Dimensions, type TextProps } from 'react-native';

/** How react-native-web renders `Text`, a nested `Text` with its own size, and `TextInput`. */
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span[style*="font-size"], input, textarea';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** react-native-web drops the scaling props before the DOM, so they are read from React's tree. */
function getMaxFontScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
  for (let fiber: Fiber | null = fiberEntry?.[1] ?? null; fiber !== null; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) {
      return 1;
    }
    if (maxFontSizeMultiplier) {
      return maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

function scaleText(element: HTMLElement, fontScale: number): void {
  const scale = Math.min(fontScale, getMaxFontScale(element));
  const { fontSize, lineHeight } = getComputedStyle(element);
  element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
  if (lineHeight !== 'normal') {
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

/** Stands in for the system's text size, which a browser does not apply. Call it before rendering. */
export function applyFontScale(fontScale: number): void {
  if (fontScale === 1) {
    return;
  }
  const setWindowFontScale = (): void => {
    Dimensions.get('window').fontScale = fontScale;
  };
  setWindowFontScale();
  Dimensions.addEventListener('change', setWindowFontScale);

  const scaledElements = new WeakSet<HTMLElement>();
  new MutationObserver(() => {
    for (const element of Array.from(document.querySelectorAll<HTMLElement>(TEXT_SELECTOR))) {
      if (!scaledElements.has(element)) {
        scaledElements.add(element);
        scaleText(element, fontScale);
      }
    }
  }).observe(document.body, { childList: true, subtree: true });
}
