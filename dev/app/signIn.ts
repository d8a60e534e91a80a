import { retry } from 'es-toolkit';
import type { Login } from './controls';

const waitFor = (selector: string) =>
  retry(
    async () => {
      const input = document.querySelector<HTMLInputElement>(selector);
      if (!input) {
        throw new Error(`The sign-in form has no ${selector}`);
      }
      return input;
    },
    { retries: 600, delay: 50 },
  );

/** React does not see a value set on the element itself, so this goes through the prototype. */
const type = (input: HTMLInputElement, text: string) => {
  Reflect.set(HTMLInputElement.prototype, 'value', text, input);
  input.dispatchEvent(new Event('input', { bubbles: true }));
};

/** Fills in the app's own form and presses Enter, as a password manager would, in any language. */
export const signIn = async ({ email, password }: Login) => {
  type(await waitFor('input[type=email]'), email);
  const field = await waitFor('input[type=password]');
  type(field, password);
  field.dispatchEvent(
    new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }),
  );
};
