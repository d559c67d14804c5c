import { ActionIcon, Button, Group, NativeSelect, Radio, Stack } from '@mantine/core';
import { OPTIONS } from '@sekka/core/contract/ops/training.js';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoTrashOutline } from 'react-icons/io5';
import { BilingualFields, FormDialog } from '../../components/index.js';
import { useFormat } from '../../hooks/index.js';

const NO_TEXT = { textAr: '', textEn: '' };

/** Adds a lesson, or rewords the one it is given. */
export function LessonDialog({ lesson, onClose }) {
  const { t } = useTranslation('training');
  const purpose = lesson
    ? { route: 'opsUpdateLesson', request: { params: { id: lesson.id } }, title: t('lesson.edit') }
    : { route: 'opsCreateLesson', title: t('lesson.add') };
  const initialValues = lesson ?? { titleAr: '', titleEn: '', ...NO_TEXT };
  return (
    <FormDialog
      {...purpose}
      size="xl"
      hint={t('lesson.hint')}
      done={t('saved')}
      initialValues={initialValues}
      onClose={onClose}
    >
      {(form) => (
        <>
          <BilingualFields form={form} name="title" label={t('lesson.title')} />
          <BilingualFields form={form} name="text" label={t('lesson.points')} rows={4} />
        </>
      )}
    </FormDialog>
  );
}

function OptionFields({ form, place }) {
  const { t } = useTranslation('training');
  const { options, answer } = form.getValues();
  const label = t('question.option', { number: place + 1 });

  function remove() {
    form.removeListItem('options', place);
    if (answer >= place) form.setFieldValue('answer', answer === place ? -1 : answer - 1);
  }

  return (
    <Stack gap={6}>
      <BilingualFields form={form} name={`options.${place}.text`} label={label} />
      <Group justify="space-between">
        <Radio
          name="answer"
          label={t('question.isRight', { label })}
          checked={answer === place}
          onChange={() => form.setFieldValue('answer', place)}
        />
        {options.length > OPTIONS.fewest && (
          <ActionIcon aria-label={t('question.remove', { label })} onClick={remove}>
            <IoTrashOutline size={18} />
          </ActionIcon>
        )}
      </Group>
    </Stack>
  );
}

export function QuestionDialog({ question, lessons, onClose }) {
  const { t } = useTranslation('training');
  const { localized } = useFormat();
  const lessonChoices = lessons.map((lesson) => ({ value: lesson.id, label: localized(lesson, 'title') }));
  return (
    <FormDialog
      route="opsUpdateQuestion"
      request={{ params: { id: question.id } }}
      size="xl"
      title={t('question.edit')}
      done={t('saved')}
      initialValues={question}
      onClose={onClose}
    >
      {(form) => (
        <>
          <BilingualFields form={form} name="text" label={t('question.text')} rows={2} />
          {form.getValues().options.map((_, place) => (
            <OptionFields key={place} form={form} place={place} />
          ))}
          {form.getValues().options.length < OPTIONS.most && (
            <Button
              variant="default"
              size="xs"
              me="auto"
              leftSection={<IoAdd size={16} />}
              onClick={() => form.insertListItem('options', NO_TEXT)}
            >
              {t('question.add')}
            </Button>
          )}
          <NativeSelect label={t('question.lesson')} data={lessonChoices} {...form.getInputProps('lessonId')} />
        </>
      )}
    </FormDialog>
  );
}
