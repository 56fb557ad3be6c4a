import type { Step } from './types';

type Name = string | RegExp;

const IDLE_DELAY_MS = 400;

/** Covers a sheet's animation, a list's measurement and the delay before a field's error. */
export const waitForIdle: Step = (page) => page.waitForTimeout(IDLE_DELAY_MS);

// Screens lower in the stack stay in the DOM, so each locator takes the last match.

export function pressButton(name: Name): Step {
  return (page) => page.getByRole('button', { name, exact: true }).last().click();
}

export function selectOption(name: Name): Step {
  return (page) => page.getByRole('radio', { name, exact: true }).last().click();
}

export function focusField(label: string): Step {
  return (page) => page.getByLabel(label, { exact: true }).last().click();
}

export function fillField(label: string, text: string): Step {
  return (page) => page.getByLabel(label, { exact: true }).last().fill(text);
}

export function waitForText(text: Name): Step {
  return (page) => page.getByText(text).last().waitFor();
}

export function scrollTo(edge: 'top' | 'bottom'): Step {
  return (page) =>
    page.locator('div').evaluateAll((elements, isBottom) => {
      for (const element of elements) {
        if (getComputedStyle(element).overflowY !== 'auto') continue;
        element.scrollTop = isBottom ? element.scrollHeight : 0;
      }
    }, edge === 'bottom');
}

/** Fills keypad fields by label, closes the keypad and scrolls back to the result. */
export function enterValues(values: Record<string, string>): Step {
  return async (page) => {
    for (const [label, text] of Object.entries(values)) await fillField(label, text)(page);
    await pressButton('Done')(page);
    await scrollTo('top')(page);
  };
}
