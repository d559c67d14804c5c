import { useTranslation } from 'react-i18next';
import { QuizQuestion } from '../../components/training/QuizQuestion.js';
import { QuizResult } from '../../components/training/QuizResult.js';
import {
  Button,
  FieldError,
  Header,
  IconButton,
  ProgressBar,
  QueryView,
  Row,
  Screen,
} from '../../components/ui/index.js';
import { useOpenLink } from '../../context/LinkContext.js';
import { useCourse } from '../../hooks/training/useCourse.js';
import { useQuiz } from '../../hooks/training/useQuiz.js';

/** A new `attempt` puts away the result of the last one. */
export function QuizScreen({ navigation, route }) {
  const { t } = useTranslation('training');
  const query = useCourse();
  const heading = { title: t('quiz.title'), onBack: navigation.goBack };
  const openLesson = ({ id }) => navigation.navigate('Lesson', { id });

  if (query.data)
    return <Quiz key={route.params?.attempt} course={query.data} heading={heading} onOpenLesson={openLesson} />;
  return (
    <Screen header={<Header {...heading} />}>
      <QueryView query={query} />
    </Screen>
  );
}

function Quiz({ course, heading, onOpenLesson }) {
  const { t } = useTranslation('training');
  const openLink = useOpenLink();
  const quiz = useQuiz(course.quiz);
  const { number, question, choice, result } = quiz;

  if (result) {
    const action = result.passed
      ? { label: t('passed.action'), onPress: () => openLink({ to: 'home' }) }
      : { label: t('notYet.action'), onPress: quiz.restart };
    return (
      <Screen header={<Header {...heading} />} footer={<Button {...action} />}>
        <QuizResult result={result} course={course} onOpenLesson={onOpenLesson} />
      </Screen>
    );
  }

  const total = course.quiz.questions.length;
  const place = t('quiz.place', { number, total });
  const header = (
    <Header {...heading} subtitle={place}>
      <ProgressBar label={place} height={4} value={number / total} />
    </Header>
  );
  const footer = (
    <>
      <FieldError>{quiz.failure}</FieldError>
      <Row>
        {quiz.previous && (
          <IconButton icon="chevron-back" size={56} label={t('quiz.previous')} onPress={quiz.previous} />
        )}
        <Button
          grow
          label={t(quiz.isLast ? 'quiz.finish' : 'quiz.next')}
          disabled={choice === undefined}
          busy={quiz.isGrading}
          onPress={quiz.next}
        />
      </Row>
    </>
  );

  return (
    <Screen key={question.id} form header={header} footer={footer}>
      <QuizQuestion question={question} choice={choice} onChoose={quiz.choose} />
    </Screen>
  );
}
