import { passMark } from '@sekka/core/rules/accounts/training.js';
import { Refusal, found } from '../../kernel/refusal.js';
import { questionQueries } from './queries.js';

function lessonsToRewatch(missed) {
  const counts = new Map();
  for (const { lessonId } of missed) counts.set(lessonId, (counts.get(lessonId) ?? 0) + 1);
  return Array.from(counts, ([lessonId, count]) => ({ lessonId, missed: count }));
}

export function createQuiz({ db, captains }, lessons) {
  const queries = questionQueries(db);

  /** The quiz with its right answers. The contract removes them from every reply to a phone. */
  async function current() {
    const questions = await queries.all();
    const version = questions.reduce((sum, { edits }) => sum + edits, 1);
    return { version, passMark: passMark(questions.length), questions };
  }

  return {
    current,

    updateQuestion: (id, question) =>
      lessons.withLock(question.lessonId, async () => found(await queries.update(id, question))),

    /** A pass is kept, whatever later tries score. */
    async grade(captainId, { version, answers }) {
      const quiz = await current();
      if ((version ?? quiz.version) !== quiz.version) throw new Refusal('quiz_changed');
      const choices = new Map(answers.map(({ questionId, choice }) => [questionId, choice]));
      if (!quiz.questions.every(({ id }) => choices.has(id))) throw new Refusal('quiz_incomplete');

      const missed = quiz.questions.filter(({ id, answer }) => choices.get(id) !== answer);
      const total = quiz.questions.length;
      const correct = total - missed.length;
      const passed = correct >= quiz.passMark;
      if (passed) await captains.update(captainId, { trainingPassed: true });
      return { passed, correct, total, rewatch: lessonsToRewatch(missed) };
    },
  };
}
