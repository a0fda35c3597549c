import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { getSpokenText } from '@/domain/spokenText';
import { getAnswerControls } from '../support/answerControls';
import { flushPromises, pressControl } from '../support/appDriver';
import { findQuestionOfKind, getAllQuestions } from '../support/progressBuilders';
import {
  answerQuestion,
  getShownQuestion,
  launchToQuiz,
  submitResponse,
} from '../support/quizDriver';

function getAnnouncement({ props }) {
  return Platform.select({
    android: props['aria-live'] === 'polite' && props['aria-label'],
    ios: AccessibilityInfo.announceForAccessibilityWithOptions.mock.lastCall?.[0],
  });
}

// A query by role finds only what a screen reader can focus.
async function activateControl({ role, name }) {
  fireEvent.press(
    screen
      .getAllByRole(role, { name })
      .findLast(
        ({ props }) => name.test?.(props.accessibilityLabel) ?? props.accessibilityLabel === name,
      ),
  );
  await flushPromises();
}

it.each(['choice', 'numeric', 'fraction', 'tapFigure'])(
  'lets a screen reader finish a quiz of %s questions',
  async (kind) => {
    const questions = getAllQuestions()
      .filter((question) => question.kind === kind)
      .slice(0, 10);
    await launchToQuiz(questions);

    for (const question of questions) {
      expect(
        screen.getByLabelText(getSpokenText(question.spokenPrompt ?? question.prompt)),
      ).toBeVisible();
      for (const control of getAnswerControls(question, question.answer))
        await activateControl(control);
      await activateControl({ role: 'button', name: 'Check' });
      await activateControl({ role: 'button', name: 'Next' });
    }

    expect(screen.getByRole('heading', { name: '10 out of 10' })).toBeOnTheScreen();
  },
);

it('describes a tap figure', async () => {
  const question = findQuestionOfKind('tapFigure');
  await launchToQuiz([question]);

  expect(screen.getByRole('img')).toHaveAccessibleName(getSpokenText(question.figure.altText));
});

it('announces a verdict', async () => {
  await launchToQuiz([findQuestionOfKind('numeric')]);
  await submitResponse(getShownQuestion().answer);

  expect(getAnnouncement(screen.getByTestId('verdict'))).toMatch(/^Correct\./);
});

it('announces the typed answer', async () => {
  await launchToQuiz([findQuestionOfKind('numeric')]);
  await pressControl('7');

  expect(getAnnouncement(screen.getByLabelText('Your answer: 7'))).toBe('Your answer: 7');
});

it('moves the focus to each new question', async () => {
  const { focusedViews } = await launchToQuiz([findQuestionOfKind('numeric')]);
  await answerQuestion();

  const { prompt, spokenPrompt } = getShownQuestion();
  await waitFor(() =>
    expect(focusedViews.at(-1).props['aria-label']).toBe(getSpokenText(spokenPrompt ?? prompt)),
  );
});
