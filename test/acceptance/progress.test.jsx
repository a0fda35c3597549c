import { fireEvent, screen } from '@testing-library/react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { rebuildPlayerCaches } from '@/domain/playerRebuild';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { playQuiz } from '../../dev/simulation/playQuiz';
import { getWrongResponse } from '../../dev/simulation/responses';
import { createStorageEntries } from '../../dev/simulation/storageEntries';
import { launchApp, openAdultScreen, openPlayer, pressControl } from '../support/appDriver';
import { buildPlayer, createContext, library } from '../support/progressBuilders';
import { answerQuestion } from '../support/quizDriver';

/** Sam scored 10 in area, 0 in place value and 0 in the chapter that builds on place value. */
function buildSamProgress() {
  const context = createContext();
  const { player, histories } = [
    { chapterId: 'place-value', getResponse: getWrongResponse },
    { chapterId: 'number-forms', getResponse: getWrongResponse },
    { chapterId: 'rectangle-area', getResponse: (question) => question.answer },
  ].reduce(
    (progress, { chapterId, getResponse }) =>
      playQuiz(progress, { mode: 'practice', chapterId }, getResponse, context),
    { player: buildPlayer(), histories: {} },
  );
  return { player: rebuildPlayerCaches(player, histories, library), histories };
}

beforeEach(async () => {
  const mayaProgress = { player: buildPlayer({ id: 'maya', name: 'Maya' }), histories: {} };
  const storageEntries = createStorageEntries([buildSamProgress(), mayaProgress]);
  await launchApp(createFakeServices({ storageEntries }));
  await openPlayer('Sam');
  await openAdultScreen('Progress');
});

it('charts the mastery of each theme', () => {
  fireEvent(screen.getByTestId('mastery-chart'), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });

  const { data } = screen.UNSAFE_getByType(BarChart).props;
  expect(data.map((bar) => bar.percentage)).toEqual([0, 3, 0, 0, 0]);
});

it('lists the played chapters by lowest mastery, then unplayed ones', () => {
  const rows = screen.getAllByLabelText(/(tried|Not started)$/);

  expect(rows.map((row) => row.props.accessibilityLabel)).toEqual([
    'Big Numbers to One Million. 0% mastered · 0 right out of 10 tried',
    'Three Ways to Write a Number. 0% mastered · 0 right out of 10 tried',
    'Cover It: Area. 25% mastered · 10 right out of 10 tried',
    'Times as Many. Not started',
    'Ten Times as Much. Not started',
  ]);
});

it('gives a chapter’s standard, quizzes, best score and last day', async () => {
  await pressControl('Chapters');
  await pressControl('Measurement');

  expect(screen.getByLabelText(/^Cover It: Area/)).toHaveAccessibleName(
    'Cover It: Area, 4.MD.A.3. Mastery 25%, Quizzes 1, Best 10 of 10, Last played Jan 11, 2027',
  );
});

it('points from a weak chapter to its weak prerequisite', async () => {
  await pressControl('Needs');

  expect(
    screen.getByLabelText(/^Three Ways.*builds on “Big Numbers to One Million”/),
  ).toBeOnTheScreen();
});

it('shows another player without changing who is playing', async () => {
  await pressControl('Sam: choose another player');
  await pressControl('Maya');
  expect(screen.getByLabelText('Measurement and Data: 0%')).toBeOnTheScreen();

  await pressControl('Back');
  expect(screen.getByText('Hi, Sam!')).toBeOnTheScreen();
});

it('keeps the latest finished quiz’s answers while another quiz is unfinished', async () => {
  await pressControl('Back');
  await pressControl('Keep going: Cover It: Area');
  await pressControl('Practice');
  await answerQuestion();
  for (const name of ['Leave quiz', 'Leave', 'Back']) await pressControl(name);
  await openAdultScreen('Progress');
  await pressControl('Latest quiz');
  await pressControl(/^10\. Right/);

  expect(screen.getByText('Sam said')).toBeOnTheScreen();
});

describe('an assigned chapter', () => {
  beforeEach(async () => {
    await pressControl('Times as Many. Not started');
    await pressControl('Assign');
  });

  it('has a link to its lesson on Home', async () => {
    await pressControl('Back');
    await pressControl('Read the lesson first');

    expect(screen.getByRole('heading', { name: 'Times as Many' })).toBeOnTheScreen();
  });

  it('leaves Home when it is removed', async () => {
    await pressControl('Remove assignment: Times as Many');
    await pressControl('Remove');
    await pressControl('Back');

    expect(screen.getByLabelText('Keep going: Cover It: Area')).toBeOnTheScreen();
  });
});
