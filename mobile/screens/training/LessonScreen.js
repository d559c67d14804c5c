import { linesOf } from '@sekka/core/format/prose.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LessonVideo } from '../../components/training/LessonVideo.js';
import {
  Button,
  Card,
  Column,
  EmptyState,
  Header,
  Icon,
  QueryView,
  Row,
  Screen,
  SectionTitle,
  Text,
} from '../../components/ui/index.js';
import { useCourse, useKeepProgress } from '../../hooks/training/useCourse.js';

export function LessonScreen({ navigation, route: { key, params } }) {
  const { t } = useTranslation('training');
  const query = useCourse();
  const keep = useKeepProgress(params.id);
  const [visibleHeight, setVisibleHeight] = useState(0);
  const lesson = query.data?.lessons.find(({ id }) => id === params.id);

  if (!lesson) {
    return (
      <Screen header={<Header title={t('title')} onBack={navigation.goBack} />}>
        <QueryView query={query}>{() => <EmptyState title={t('removed')} />}</QueryView>
      </Screen>
    );
  }

  const next = query.data.lessons[lesson.number];
  function goOn() {
    if (!lesson.video) keep({ positionSeconds: 0, watched: true });
    if (next) navigation.replace('Lesson', { id: next.id });
    else navigation.popTo('Quiz', { attempt: key });
  }

  const header = (
    <Header title={t('lesson', { number: lesson.number })} subtitle={lesson.title} onBack={navigation.goBack} />
  );
  const isRead = lesson.watched || !lesson.video;
  const footer = (
    <Button variant={isRead ? 'accent' : 'quiet'} label={t(next ? 'nextLesson' : 'quiz.start')} onPress={goOn} />
  );

  const onLayout = ({ nativeEvent }) => setVisibleHeight(nativeEvent.layout.height);

  return (
    <Screen key={lesson.id} header={header} footer={footer} scrollProps={{ onLayout }}>
      {lesson.video && <LessonVideo lesson={lesson} visibleHeight={visibleHeight} />}
      <SectionTitle title={t('points')} />
      <Card>
        {linesOf(lesson.text).map((point, place) => (
          <Row key={place} gap="sm" align="flex-start">
            <Icon name="checkmark-circle" color="accentIcon" />
            <Column grow>
              <Text variant="small">{point}</Text>
            </Column>
          </Row>
        ))}
      </Card>
    </Screen>
  );
}
