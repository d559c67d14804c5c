import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext.js';
import { useApiMutation } from '../useApiMutation.js';

/** The way through the quiz, one question at a time. Answers are kept on the phone until they have been graded. */
export function useQuiz({ version, questions }) {
  const { live, queries, signUp } = useServices();
  const kept = useStore(signUp.store, ({ quiz }) => quiz);
  const sheet = kept?.version === version ? kept : { version, place: 0, choices: {} };
  const keep = (changes) => signUp.keep({ quiz: { ...sheet, ...changes } });

  const grading = useApiMutation('submitQuiz', {
    async onSuccess({ passed }) {
      if (passed) await live.refresh();
      signUp.keep({ quiz: null });
    },
    onError: ({ code }) => code === 'quiz_changed' && queries.refresh(['getTraining']),
  });

  const { place, choices } = sheet;
  const question = questions[place];
  const isLast = place === questions.length - 1;

  function submit() {
    const answers = questions.map(({ id }) => ({ questionId: id, choice: choices[id] }));
    grading.mutate({ body: { version, answers } });
  }

  return {
    question,
    isLast,
    number: place + 1,
    choice: choices[question.id],
    choose: (choice) => keep({ choices: { ...choices, [question.id]: choice } }),
    next: isLast ? submit : () => keep({ place: place + 1 }),
    previous: place > 0 ? () => keep({ place: place - 1 }) : null,
    isGrading: grading.isPending,
    failure: grading.error?.message,
    result: grading.data,
    restart: grading.reset,
  };
}
