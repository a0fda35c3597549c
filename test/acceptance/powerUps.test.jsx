import { screen } from '@testing-library/react-native';
import { getWrongResponse } from '../../dev/simulation/responses';
import { pressControl, relaunchApp } from '../support/appDriver';
import { findQuestionOfKind } from '../support/progressBuilders';
import {
  answerQuestion,
  getShownQuestion,
  launchToQuiz,
  resumeQuiz,
  submitResponse,
} from '../support/quizDriver';

const ONE_OF_EACH = { powerUps: { fiftyFifty: 1, secondChance: 1, skip: 1 } };
const choiceQuestion = findQuestionOfKind('choice');

describe('Fifty-fifty', () => {
  it('is disabled on a numeric question', async () => {
    await launchToQuiz([findQuestionOfKind('numeric')], ONE_OF_EACH);

    expect(screen.getByLabelText('Fifty-fifty, 1 left')).toBeDisabled();
  });

  it('leaves two choices, also after a relaunch', async () => {
    const services = await launchToQuiz([choiceQuestion], ONE_OF_EACH);
    await pressControl('Fifty-fifty, 1 left');
    await relaunchApp(services);
    await resumeQuiz();

    expect(screen.getAllByRole('radio')).toHaveLength(2);
  });

  it('rules out a second power-up on the question', async () => {
    await launchToQuiz([choiceQuestion], ONE_OF_EACH);
    await pressControl('Fifty-fifty, 1 left');

    expect(screen.getByLabelText('Skip, 1 left')).toBeDisabled();
  });
});

describe('Second chance', () => {
  beforeEach(async () => {
    await launchToQuiz([choiceQuestion], ONE_OF_EACH);
    await submitResponse(getWrongResponse(choiceQuestion));
  });

  it('hides the answer while it is on offer', () => {
    expect(screen.queryByText('Answer')).toBeNull();
  });

  it('gives way to the answer on "Show me how"', async () => {
    await pressControl('Show me how');

    expect(screen.getByText('Answer')).toBeOnTheScreen();
  });

  it('clears the first try, so that Check cannot repeat it', async () => {
    await pressControl('Second chance');
    await pressControl('Check');

    expect(screen.getByText('Pick an answer first.')).toBeOnTheScreen();
  });

  it('grades the second try', async () => {
    await pressControl('Second chance');
    await submitResponse(choiceQuestion.answer);

    expect(screen.getByLabelText(/^Correct\./)).toBeOnTheScreen();
  });
});

it('replaces a skipped question at the same position', async () => {
  await launchToQuiz([choiceQuestion], ONE_OF_EACH);
  await pressControl('Skip, 1 left');

  expect(getShownQuestion()).not.toBe(choiceQuestion);
  expect(screen.getByLabelText('Question 1 of 10')).toBeOnTheScreen();
});

it('shows a streak award with the fifth right answer', async () => {
  await launchToQuiz([choiceQuestion]);
  for (let index = 0; index < 4; index += 1) await answerQuestion();
  await submitResponse(getShownQuestion().answer);

  expect(screen.getByText('5 in a row!')).toBeOnTheScreen();
});
