const FOCUS_KEEPING_SELECTOR = '[data-testid="keyboard-toolbar"], [data-testid="sheet"] [role]';
const CONTROL_SELECTOR = '[role=button], [role=radio], [role=switch], [role=checkbox]';

/**
 * A browser blurs the text input on mouse down, which removes the keyboard toolbar and can move a control from
 * under the pointer. The toolbar and sheets keep the focus, as on a phone; elsewhere the blur follows the press.
 */
export function keepFocusDuringPress(): void {
  document.addEventListener('mousedown', event => {
    const target = event.target as Element;
    const input = document.activeElement;
    if (target.closest(FOCUS_KEEPING_SELECTOR)) {
      event.preventDefault();
    } else if (target.closest(CONTROL_SELECTOR) && input instanceof HTMLInputElement) {
      event.preventDefault();
      document.addEventListener('mouseup', () => setTimeout(() => input.blur()), { once: true, capture: true });
    }
  });
}
