import { fireEvent, screen } from '@testing-library/react-native';
import { getAnswerControls } from './answerControls';
import { createServicesWithPlayers, launchApp, openPlayer, pressControl } from './appDriver';
import { createPrefixPattern } from './patterns';
import { buildPlayerInQuiz, library } from './progressBuilders';

export function openTheme(themeId) {
  return pressControl(createPrefixPattern(`${library.getTheme(themeId).title}, `));
}

/** Goes from Home to a chapter's lesson. */
export async function openChapter(chapterId) {
  const { themeId, title } = library.getChapter(chapterId);
  await openTheme(themeId);
  await pressControl(createPrefixPattern(`${title}, `));
}

export async function startPractice(chapterId) {
  await openChapter(chapterId);
  await pressControl('Practice');
}

/** Goes from the picker to Sam's unfinished quiz. */
export async function resumeQuiz() {
  await openPlayer('Sam');
  await pressControl(/^Finish your quiz: /);
}

/** Launches an unlocked app into a quiz of Sam's that begins with `questions`. Returns the services. */
export async function launchToQuiz(questions, playerOverrides) {
  const player = buildPlayerInQuiz(questions, playerOverrides);
  const services = await launchApp(createServicesWithPlayers([player]));
  await resumeQuiz();
  return services;
}

export function getShownQuestion() {
  return library.getQuestion(screen.getByTestId(/^question:/).props.testID.split(':')[1]);
}

export function enterResponse(response) {
  for (const { role, name } of getAnswerControls(getShownQuestion(), response)) {
    fireEvent.press(screen.getAllByLabelText(name).find((control) => control.props.role === role));
  }
}

export async function submitResponse(response) {
  enterResponse(response);
  await pressControl('Check');
}

/** Answers the question on screen, declining any second chance, and goes on to the next. */
export async function answerQuestion(response = getShownQuestion().answer) {
  await submitResponse(response);
  if (screen.queryByLabelText('Show me how')) await pressControl('Show me how');
  await pressControl('Next');
}

/** Plays until Results. `getResponse` receives each question and its index. */
export async function finishQuiz(getResponse = (question) => question.answer) {
  for (let index = 0; screen.queryByTestId(/^question:/); index += 1) {
    await answerQuestion(getResponse(getShownQuestion(), index));
  }
}
