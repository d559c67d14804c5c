import { useTranslation } from 'react-i18next';
import { LessonCard } from '../../components/training/LessonCard.js';
import { Button, Card, CardHeading, Header, Pill, ProgressBar, QueryView, Screen } from '../../components/ui/index.js';
import { useCourse } from '../../hooks/training/useCourse.js';
import { useCaptain } from '../../hooks/useAppData.js';

export function TrainingScreen({ navigation }) {
  const { t } = useTranslation('training');
  const { trainingPassed } = useCaptain();
  const query = useCourse();
  const lessons = query.data?.lessons ?? [];
  const unwatched = lessons.filter(({ watched }) => !watched);
  const openLesson = ({ id }) => navigation.navigate('Lesson', { id });
  const openQuiz = () => navigation.navigate('Quiz');

  // The quiz is the last step of the course.
  const progress = trainingPassed ? 1 : (lessons.length - unwatched.length) / (lessons.length + 1);
  const header = (
    <Header title={t('title')} subtitle={t(trainingPassed ? 'subtitlePassed' : 'subtitle')} onBack={navigation.goBack}>
      <ProgressBar label={t('title')} height={4} value={progress} color={trainingPassed ? 'success' : 'accent'} />
    </Header>
  );
  const [next] = unwatched;
  const action = next
    ? { icon: 'play', label: t('watch', { number: next.number }), onPress: () => openLesson(next) }
    : { label: t('quiz.start'), onPress: openQuiz };

  return (
    <Screen header={header} footer={query.data && !trainingPassed && <Button {...action} />}>
      <QueryView query={query}>
        {({ quiz }) => (
          <>
            {lessons.map((lesson) => (
              <LessonCard key={lesson.id} lesson={lesson} onPress={() => openLesson(lesson)} />
            ))}
            <Card onPress={openQuiz}>
              <CardHeading
                icon="school"
                tone={trainingPassed ? 'success' : 'accent'}
                title={t('quiz.title')}
                meta={t('quiz.rule', { needed: quiz.passMark, total: quiz.questions.length })}
                trailing={trainingPassed && <Pill tone="success" icon="checkmark-circle" label={t('state.passed')} />}
              />
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
