import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/doubles/renderApp.js';
import { QuizResult } from '../../components/training/QuizResult.js';
import { useCaptain } from '../../hooks/useAppData.js';

const PASS = { passed: true, correct: 9, total: 10, rewatch: [] };
const Result = () => useCaptain() && <QuizResult result={PASS} />;

test.each([
  ['approved', /You are ready for orders/],
  ['suspended', /once your suspension ends/],
])('a captain who is %s and passes the quiz reads whether they can work', async (status, words) => {
  await renderApp({ ui: <Result />, captain: { status } });
  expect(screen.getByText(words)).toBeOnTheScreen();
});
