import { createContext, useContext } from 'react';

export const DialogContext = createContext(null);

/**
 * Returns functions for questions in a bottom sheet:
 * - `choose({ title, message, actions, cancelLabel })` resolves to the `value` of the chosen action
 *   (`{ value, label, kind, icon }`), or to null on dismissal.
 * - `confirm({ title, message, confirmLabel, cancelLabel, isDestructive })` resolves to a boolean.
 * - `dismissAll()` dismisses the open and queued questions.
 */
export function useDialog() {
  return useContext(DialogContext);
}
