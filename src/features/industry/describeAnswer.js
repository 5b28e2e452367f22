/** Returns how to show an answer. `understood` is undefined for an item that was never answered. */
export function describeAnswer(understood) {
  if (understood === undefined)
    return { icon: 'question', tone: 'accent', labelKey: 'answer.none' };
  return understood
    ? { icon: 'success', tone: 'success', labelKey: 'answer.understood' }
    : { icon: 'history', tone: 'warning', labelKey: 'answer.queued' };
}
