import { CODE_LENGTH } from '@elsesaid/domain';

/** The code after the input's text changes from `currentCode` to `text`. */
export function readCodeDigits(text: string, currentCode: string): string {
  const digits = text.replace(/\D/g, '');
  // Typing or pasting past the last cell starts a new code, so a wrong one need not be deleted first.
  const isOverflowing = digits.length > CODE_LENGTH && digits.startsWith(currentCode);
  return (isOverflowing ? digits.slice(currentCode.length) : digits).slice(0, CODE_LENGTH);
}
