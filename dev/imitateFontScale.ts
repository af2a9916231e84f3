import { Dimensions } from 'react-native';

/** The fields of React's node for a DOM element that lead to the props of the component that rendered it. */
interface Fiber {
  memoizedProps: { maxFontSizeMultiplier?: number } | null;
  return: Fiber | null;
}

const TEXT_SELECTOR = '[dir], [dir] span, input, textarea';

/** Imitates the phone's text size setting, which a browser lacks. Call it before the first render. */
export function imitateFontScale(fontScale: number): void {
  const reportFontScale = (): void => {
    Dimensions.get('window').fontScale = fontScale;
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  const scaledElements = new WeakSet<Element>();
  new MutationObserver(() => {
    // Nested text inherits sizes, so read all of them before changing any.
    const sizes = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)]
      .filter(element => !scaledElements.has(element))
      .map(element => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
      });
    for (const { element, fontSize, lineHeight } of sizes) {
      scaledElements.add(element);
      const multiplier = Math.min(fontScale, findMaxMultiplier(element));
      element.style.fontSize = `${fontSize * multiplier}px`;
      if (!Number.isNaN(lineHeight)) {
        element.style.lineHeight = element.matches('span') ? 'inherit' : `${lineHeight * multiplier}px`;
      }
    }
  }).observe(document.body, { childList: true, subtree: true });
}

/** `maxFontSizeMultiplier` never reaches the DOM. Text without one is the navigation header's, which keeps its size. */
function findMaxMultiplier(element: Element): number {
  let fiber: Fiber | null | undefined = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
  while (fiber && fiber.memoizedProps?.maxFontSizeMultiplier === undefined) {
    fiber = fiber.return;
  }
  return fiber?.memoizedProps?.maxFontSizeMultiplier ?? 1;
}
