import { LessonScreen } from '../../screens/training/LessonScreen.js';
import { QuizScreen } from '../../screens/training/QuizScreen.js';
import { TrainingScreen } from '../../screens/training/TrainingScreen.js';

export const screens = {
  Training: { component: TrainingScreen },
  Lesson: { component: LessonScreen },
  Quiz: { component: QuizScreen },
};

export const links = { training: () => ({ screen: 'Training' }) };
