import { screen } from '@testing-library/react-native';
import { getSpokenText } from '@/domain/spokenText';
import { getMisconceptionResponse, getWrongResponse } from '../../dev/simulation/responses';
import {
  changeAppState,
  createServicesWithPlayers,
  launchToHome,
  openAdultScreen,
  openPlayer,
  pressControl,
  relaunchApp,
} from '../support/appDriver';
import { library } from '../support/progressBuilders';
import { finishQuiz, getShownQuestion, openTheme, startPractice } from '../support/quizDriver';

const CHAPTER_ID = 'fraction-addition-subtraction';
const misconception = library.getMisconception('denominators-added');

const addDenominators = (question) =>
  getMisconceptionResponse(question, misconception.id) ?? question.answer;

function launchUnlocked() {
  return launchToHome(createServicesWithPlayers([]));
}

async function practiceChapter(chapterId, getResponse) {
  await startPractice(chapterId);
  await finishQuiz(getResponse);
  await pressControl('Home');
}

async function playNextStep(cardName, getResponse) {
  await pressControl(cardName);
  await finishQuiz(getResponse);
  await pressControl('Home');
}

async function openNeeds() {
  await openAdultScreen('Progress');
  await pressControl('Needs');
}

describe('Needs', () => {
  it('follows a child from a repeated mistake to the need, the assignment and Fixed', async () => {
    const services = await launchUnlocked();
    await practiceChapter(CHAPTER_ID, addDenominators);
    await practiceChapter(CHAPTER_ID, addDenominators);

    await openNeeds();
    expect(screen.getByLabelText(`${misconception.title}, standard 4.NF.B.3a`)).toBeOnTheScreen();
    expect(screen.getByText('Sam said')).toBeOnTheScreen();
    expect(
      screen.getByLabelText(getSpokenText(misconception.remediationActivity)),
    ).toBeOnTheScreen();
    await pressControl('Assign');

    services.clock.advanceDays(1);
    await relaunchApp(services);
    await openPlayer('Sam');
    expect(screen.queryByText(misconception.title)).toBeNull();
    await pressControl(/^Picked for you: /);
    await finishQuiz();
    expect(screen.getByText('You finished the work picked for you!')).toBeOnTheScreen();
    await pressControl('Home');

    await openAdultScreen('Progress');
    expect(screen.getByText('Done, with 10 of 10.')).toBeOnTheScreen();
    await pressControl('Needs');
    expect(screen.getByLabelText('Fixed on Jan 12, 2027')).toBeOnTheScreen();
  });

  it('says when there is too little evidence', async () => {
    await launchToHome();
    await openNeeds();

    expect(screen.getByText('Not enough answers yet')).toBeOnTheScreen();
  });

  it('lists a chapter with low accuracy and no named cause', async () => {
    await launchToHome();
    await practiceChapter('place-value', getWrongResponse);
    await openNeeds();

    expect(
      screen.getByLabelText(/^Big Numbers to One Million.*0 right out of 10/),
    ).toBeOnTheScreen();
  });
});

describe('an assignment after two quizzes below 8', () => {
  beforeEach(async () => {
    await launchToHome();
    await openAdultScreen('Progress');
    await pressControl(/^Times as Many\. Not started/);
    await pressControl('Assign');
    await pressControl('Back');
    await playNextStep(/^Picked for you: /, getWrongResponse);
    await playNextStep(/^Picked for you: /, getWrongResponse);
  });

  it('leaves the top card of Home', () => {
    expect(screen.getByLabelText('Keep going: Times as Many')).toBeOnTheScreen();
  });

  it('asks the adult to step in', async () => {
    await openAdultScreen('Progress');

    expect(screen.getByText(/^Time to step in/)).toBeOnTheScreen();
  });
});

describe('a check-up', () => {
  beforeEach(async () => {
    await launchToHome();
    await openTheme('measurement-data');
    await pressControl('Check-up');
  });

  it('offers no clue, power-up or calculator', () => {
    expect(screen.queryAllByLabelText(/^(Clue|Skip|Calculator)/)).toEqual([]);
  });

  it('changes neither stars nor mastery', async () => {
    await finishQuiz();
    await pressControl('Home');

    expect(screen.getByLabelText('0 stars')).toBeOnTheScreen();
    expect(screen.getByLabelText('Measurement and Data, 0% mastered')).toBeOnTheScreen();
  });

  it('puts the first chapter not learned on Home and in Progress', async () => {
    expect(getShownQuestion().chapterId).toBe('rectangle-area');
    await pressControl('I haven’t learned this yet');
    await pressControl('Next');
    await pressControl('Home');
    expect(screen.getByLabelText('Start here: Cover It: Area')).toBeOnTheScreen();

    await openAdultScreen('Progress');
    expect(screen.getByLabelText(/^Cover It: Area.*From the check-up/)).toBeOnTheScreen();
  });
});

it('offers a review the next day, which adds mastery but no stars', async () => {
  const { clock } = await launchToHome();
  await practiceChapter('place-value', getWrongResponse);
  await changeAppState('background');
  clock.advanceDays(1);
  await changeAppState('active');
  await playNextStep(/^Time to review: /);

  expect(screen.getByLabelText('0 stars')).toBeOnTheScreen();
  expect(screen.getByLabelText('Numbers and Operations, 1% mastered')).toBeOnTheScreen();
});
