/** For each question of the quiz, a choice: the right one for the first `right` questions, a wrong one after. */
export async function quizAnswers(server, right) {
  const { questions } = await server.ops.opsGetTraining();
  return questions.map(({ id, answer, options }, at) => {
    const choice = at < right ? answer : (answer + 1) % options.length;
    return { questionId: id, choice, option: options[choice] };
  });
}
