import type { Page } from '@playwright/test';

/** The app's own limits on scaling, which only a phone applies. The first match counts. */
const SCALE_LIMITS = Object.entries({
  // Chips, the calendar, and a dropdown's face.
  '[data-testid^="react-native-paper-dates"] *, [role="dialog"] [aria-label*=" 20"] *': 1.5,
  '[aria-checked] [data-testid="chip"] *': 1.5,
  ':has(+ select) > :not([aria-hidden])': 2,
  // Icons, initials, the tab bar and the wizard's progress bar.
  '[aria-hidden="true"], [aria-hidden="true"] *, [role="tablist"] *, nav *': 1,
});
const LARGE_TITLE = { fontSize: 34, scale: 1.3 };

/** Doubles the text and leaves the rest, as a phone's largest text setting does. */
export const doubleText = (page: Page) =>
  page.evaluate(
    ({ limits, largeTitle }) => {
      const texts = [...document.querySelectorAll<HTMLElement>('body *')]
        .filter(
          (element) => element.matches('input, textarea') || element.firstChild instanceof Text,
        )
        .map((element) => {
          const { fontSize, lineHeight } = getComputedStyle(element);
          return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
        });
      for (const { element, fontSize, lineHeight } of texts) {
        const [, limit = 2] = limits.find(([selector]) => element.matches(selector)) ?? [];
        const scale = fontSize === largeTitle.fontSize ? largeTitle.scale : limit;
        element.style.fontSize = `${fontSize * scale}px`;
        if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
      }
    },
    { limits: SCALE_LIMITS, largeTitle: LARGE_TITLE },
  );

/** Texts that are cut short, run off the screen, or are squeezed to a few letters a line. */
export const unreadableTexts = (page: Page) =>
  page.evaluate(() => {
    const scrollsSideways = (element) =>
      element !== null &&
      (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
        scrollsSideways(element.parentElement));

    function faultOf(element: HTMLElement) {
      const range = document.createRange();
      range.selectNodeContents(element);
      const { left, right, width, height } = range.getBoundingClientRect();
      const fontSize = parseFloat(getComputedStyle(element).fontSize);
      if (element.scrollWidth > element.clientWidth + 1) return 'cut short';
      if ((left < -1 || right > innerWidth + fontSize / 2) && !scrollsSideways(element))
        return 'off the screen';
      return width < fontSize * 2.5 && height > fontSize * 3 ? 'squeezed' : null;
    }

    return [...document.querySelectorAll<HTMLElement>('body *:not(option, textarea)')]
      .filter((element) => element.firstChild instanceof Text && element.checkVisibility())
      .flatMap((element) =>
        faultOf(element) ? [`${faultOf(element)}: ${element.textContent.slice(0, 40)}`] : [],
      );
  });
