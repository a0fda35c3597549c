import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getWrongResponse } from '../../dev/simulation/responses';
import { launchToHome, openPlayer, pressControl, relaunchApp } from '../support/appDriver';
import { getChapterQuestions } from '../support/progressBuilders';
import { finishQuiz, launchToQuiz, startPractice } from '../support/quizDriver';

describe('after a perfect quiz in the last free chapter of a theme', () => {
  let services;

  beforeEach(async () => {
    services = await launchToHome();
    await startPractice('multiplicative-comparison');
    await finishQuiz();
  });

  it('shows 3 stars and +1 power-up, apart from the streak bonus', () => {
    expect(screen.getByLabelText('3 of 3 stars')).toBeOnTheScreen();
    expect(screen.getByText('+1 power-up')).toBeOnTheScreen();
    expect(screen.getByText('Streak bonus')).toBeOnTheScreen();
  });

  it('shows the new star total on Home', async () => {
    await pressControl('Home');

    expect(screen.getByLabelText('3 stars')).toBeOnTheScreen();
  });

  it('offers to keep going with the chapter after a relaunch', async () => {
    await relaunchApp(services);
    await openPlayer('Sam');

    expect(screen.getByLabelText('Keep going: Times as Many')).toBeOnTheScreen();
  });

  it('passes over locked chapters on Next chapter', async () => {
    await pressControl('Next chapter');

    expect(screen.getByRole('heading', { name: 'Cover It: Area' })).toBeOnTheScreen();
  });

  it('starts a new quiz on Retry', async () => {
    await pressControl('Retry');

    expect(screen.getByLabelText('Question 1 of 10')).toBeOnTheScreen();
  });

  it('shares only the name, chapter, score and stars', async () => {
    await pressControl('Share progress');

    expect(services.sharedTexts).toEqual([
      'Sam got 10 out of 10 and 3 stars in “Times as Many” on Fourleaf Math!',
    ]);
  });
});

describe('after 5 of 10', () => {
  beforeEach(async () => {
    await launchToQuiz(getChapterQuestions('place-value'));
    await finishQuiz((question, index) =>
      index % 2 === 0 ? getWrongResponse(question) : question.answer,
    );
  });

  it('leads back to the lesson', async () => {
    await pressControl('Look at the lesson');

    const tabRole = Platform.select({ ios: 'button', android: 'tab' });
    expect(screen.getByRole(tabRole, { name: 'Lesson' })).toBeSelected();
  });

  it('opens a missed question to its answer and explanation', async () => {
    await pressControl('See my answers');
    await pressControl(/^1\. Missed/);

    expect(screen.getByText('Answer')).toBeOnTheScreen();
  });
});

it('says so when every power-up is at its cap', async () => {
  const powerUps = { fiftyFifty: 9, secondChance: 9, skip: 9 };
  await launchToQuiz(getChapterQuestions('place-value'), { powerUps });
  await finishQuiz();

  expect(screen.queryByText('+1 power-up')).toBeNull();
  expect(screen.getAllByText('Your power-ups are all full!')).toHaveLength(2);
});
