import { screen } from '@testing-library/react-native';
import { launchToHome, pressControl } from '../support/appDriver';
import {
  answerQuestion,
  getShownQuestion,
  startPractice,
  submitResponse,
} from '../support/quizDriver';

beforeEach(async () => {
  await launchToHome();
  await startPractice('place-value');
});

it.each([
  { choice: 'Finish it', expectedPosition: 'Question 2 of 10' },
  { choice: 'Start the new one', expectedPosition: 'Question 1 of at most 12' },
])('follows "$choice" when another quiz would replace it', async ({ choice, expectedPosition }) => {
  await answerQuestion();
  for (const name of ['Leave quiz', 'Leave', 'Back', 'Check-up', choice]) await pressControl(name);

  expect(screen.getByLabelText(expectedPosition)).toBeOnTheScreen();
});

it('goes to Results when the child leaves from the last explanation', async () => {
  for (let index = 0; index < 9; index += 1) await answerQuestion();
  await submitResponse(getShownQuestion().answer);
  await pressControl('Leave quiz');

  expect(screen.getByText('10 / 10')).toBeOnTheScreen();
});
