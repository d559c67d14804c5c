import { useTranslation } from 'react-i18next';
import { useCaptain } from '../../hooks/useAppData.js';
import { EmptyState, MenuCard, MenuRow, Text } from '../ui/index.js';

/** The score, and the lessons that the missed questions came from. */
export function QuizResult({ result: { passed, correct, total, rewatch }, course, onOpenLesson }) {
  const { t } = useTranslation('training');
  const isSuspended = useCaptain().status === 'suspended';
  const missedIn = ({ id }) => rewatch.find(({ lessonId }) => lessonId === id)?.missed;
  const look = passed
    ? { drawing: 'success', title: t('passed.title'), text: t(isSuspended ? 'passed.whileSuspended' : 'passed.text') }
    : {
        icon: 'school',
        tone: 'warning',
        title: t('notYet.title'),
        text: t('notYet.text', { needed: course.quiz.passMark, total }),
      };
  return (
    <>
      <EmptyState role="status" {...look}>
        <Text variant="display" color={passed ? 'success' : 'warning'}>
          {t('outOf', { number: correct, total })}
        </Text>
      </EmptyState>
      {rewatch.length > 0 && (
        <MenuCard title={t('rewatch')}>
          {course.lessons.filter(missedIn).map((lesson) => (
            <MenuRow
              key={lesson.id}
              icon="play"
              label={lesson.title}
              hint={t('missed', { count: missedIn(lesson) })}
              onPress={() => onOpenLesson(lesson)}
            />
          ))}
        </MenuCard>
      )}
    </>
  );
}
