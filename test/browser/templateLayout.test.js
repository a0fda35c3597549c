import { getWrongResponse } from '../../dev/simulation/responses.js';
import { getAnswerControls } from '../support/answerControls.js';
import { buildPlayerInQuiz } from '../support/progressBuilders.js';
import { getTemplateQuizzes } from '../support/templateQuizzes.js';
import { DEVICES } from './browserSession.js';
import { findLayoutProblems } from './layoutProblems.js';
import { getControl } from './pageDriver.js';
import { setUpBrowserSession } from './setUpBrowserSession.js';
import { getPlayerEntries } from './tour/tourStorage.js';

const session = setUpBrowserSession();

let clickCount = 0;

// Clicks at alternating positions need not wait out the double-tap interval.
function activateControl(page, name, role) {
  clickCount += 1;
  return getControl(page, name, role).dispatchEvent('click', { clientX: (clickCount % 2) * 100 });
}

async function inspectQuestion(page, question) {
  const response = question.misconceptionResponses[0]?.response ?? getWrongResponse(question);
  await activateControl(page, 'Clue');
  for (const { name, role } of getAnswerControls(question, response))
    await activateControl(page, name, role);
  const answeringProblems = await page.evaluate(findLayoutProblems);

  await activateControl(page, 'Check');
  await page.getByTestId('verdict').waitFor();
  const feedbackProblems = await page.evaluate(findLayoutProblems);
  await activateControl(page, 'Next');
  return [...answeringProblems, ...feedbackProblems].map((problem) => `${question.id}: ${problem}`);
}

it.each(getTemplateQuizzes())(
  'each template of $name fits 320 × 568 with Extra large text',
  async ({ questions }) => {
    const page = await session.openPage(
      DEVICES.small,
      getPlayerEntries(buildPlayerInQuiz(questions)),
    );
    await activateControl(page, /^Sam, /);
    await activateControl(page, /^Finish your quiz/);

    const problems = [];
    for (const question of questions) problems.push(...(await inspectQuestion(page, question)));
    await page.close();

    expect(problems).toEqual([]);
  },
);
