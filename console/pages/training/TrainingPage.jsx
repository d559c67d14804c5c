import { Button, Group, List, Text } from '@mantine/core';
import { linesOf } from '@sekka/core/format/prose.js';
import { passMark } from '@sekka/core/rules/accounts/training.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd } from 'react-icons/io5';
import { confirm, PagedTable, PageHeader, Panel, QueryView } from '../../components/index.js';
import { useApiMutation, useApiQuery, useFormat } from '../../hooks/index.js';
import { LessonVideo } from './LessonVideo.jsx';
import { LessonDialog, QuestionDialog } from './TrainingDialogs.jsx';

function LessonPanel({ lesson, number, onEdit }) {
  const { t } = useTranslation('training');
  const { localized } = useFormat();
  const deletion = useApiMutation('opsDeleteLesson', { done: t('lesson.removed') });
  const title = localized(lesson, 'title');

  async function remove() {
    const question = { title: t('lesson.removeTitle', { title }), text: t('lesson.removeText') };
    if (await confirm({ ...question, confirmLabel: t('remove'), tone: 'danger' }))
      deletion.mutate({ params: { id: lesson.id } });
  }

  const actions = (
    <>
      <Button variant="default" size="xs" onClick={onEdit}>
        {t('edit')}
      </Button>
      <Button variant="subtle" color="danger" size="xs" loading={deletion.isPending} onClick={remove}>
        {t('remove')}
      </Button>
    </>
  );
  return (
    <Panel title={title} hint={t('lesson.number', { number })} actions={actions}>
      <Group align="flex-start" gap="lg">
        <List size="sm" spacing="xs" flex="1 1 260px">
          {linesOf(localized(lesson, 'text')).map((point, place) => (
            <List.Item key={place}>{point}</List.Item>
          ))}
        </List>
        <LessonVideo lessonId={lesson.id} language="ar" video={lesson.videoAr} />
        <LessonVideo lessonId={lesson.id} language="en" video={lesson.videoEn} />
      </Group>
    </Panel>
  );
}

function QuizPanel({ course: { lessons, questions }, onEdit }) {
  const { t } = useTranslation('training');
  const { localized } = useFormat();
  const total = questions.length;
  const wordingOf = (question) => (
    <Text size="sm" fw={700}>
      {localized(question, 'text')}
    </Text>
  );
  const answerOf = ({ options, answer }) => localized(options[answer], 'text');
  const lessonTitles = new Map(lessons.map((lesson) => [lesson.id, localized(lesson, 'title')]));
  return (
    <Panel title={t('quiz.title')} hint={t('quiz.hint', { needed: passMark(total), total })}>
      <PagedTable
        query={{ data: { items: questions } }}
        columns={[
          { accessor: 'id', title: t('question.text'), render: wordingOf },
          { accessor: 'answer', title: t('question.answer'), render: answerOf },
          { accessor: 'lessonId', title: t('question.lesson'), render: ({ lessonId }) => lessonTitles.get(lessonId) },
        ]}
        onOpen={onEdit}
      />
    </Panel>
  );
}

export function Page() {
  const { t } = useTranslation('training');
  const query = useApiQuery('opsGetTraining');
  const [{ Dialog, ...subject }, setOpen] = useState({});
  return (
    <>
      <PageHeader title={t('title')} subtitle={t('subtitle')}>
        <Button leftSection={<IoAdd size={20} />} onClick={() => setOpen({ Dialog: LessonDialog })}>
          {t('lesson.add')}
        </Button>
      </PageHeader>
      <QueryView query={query}>
        {(course) => (
          <>
            {course.lessons.map((lesson, place) => (
              <LessonPanel
                key={lesson.id}
                lesson={lesson}
                number={place + 1}
                onEdit={() => setOpen({ Dialog: LessonDialog, lesson })}
              />
            ))}
            <QuizPanel
              course={course}
              onEdit={(question) => setOpen({ Dialog: QuestionDialog, question, lessons: course.lessons })}
            />
          </>
        )}
      </QueryView>
      {Dialog && <Dialog {...subject} onClose={() => setOpen({})} />}
    </>
  );
}
