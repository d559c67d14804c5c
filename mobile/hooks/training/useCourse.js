import { useFormat } from '../../context/FormatContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { ignore } from '../../utils/ignore.js';
import { useApiQuery } from '../useApiQuery.js';

/** The lessons, each with its `number`, `title`, `text` and `video` for this captain, and the quiz. */
export function useCourse() {
  const { localized } = useFormat();
  const { apiUrl } = useServices().adapters.settings;

  function present(lesson, place) {
    // A lesson with no video in the captain's language shows the one in the other language.
    const video = localized(lesson, 'video') ?? lesson.videoAr ?? lesson.videoEn;
    return {
      ...lesson,
      number: place + 1,
      title: localized(lesson, 'title'),
      text: localized(lesson, 'text'),
      video: video && {
        bytes: video.bytes,
        uri: apiUrl + video.url,
        poster: video.posterUrl && apiUrl + video.posterUrl,
      },
    };
  }

  return useApiQuery('getTraining', {}, { select: ({ lessons, quiz }) => ({ quiz, lessons: lessons.map(present) }) });
}

/** Gives `keep({ positionSeconds, watched })`. The list shows it at once, and a save that fails is overtaken by the next. */
export function useKeepProgress(id) {
  const { api, queries } = useServices();
  return (body) => {
    queries.client.setQueriesData({ queryKey: ['getTraining'] }, (course) => ({
      ...course,
      lessons: course.lessons.map((lesson) => (lesson.id === id ? { ...lesson, ...body } : lesson)),
    }));
    api.saveLessonProgress({ params: { id }, body }).catch(ignore);
  };
}
