import { create } from 'zustand';

export const useQuestion = create(() => ({ question: null }));

/**
 * Asks `{ title, message?, confirmLabel, cancelLabel?, danger? }` and resolves to true or false.
 * With `reason: { label?, limit?, optional? }` it also asks for text, and a yes is `{ reason }`.
 */
export function confirm(question) {
  useQuestion.getState().question?.answer(false);
  return new Promise((resolve) => {
    function answer(result) {
      useQuestion.setState({ question: null });
      resolve(result);
    }
    useQuestion.setState({ question: { ...question, answer } });
  });
}
