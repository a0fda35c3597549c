// A longer walk: WALK_ACTION_COUNT=2000 WALK_SEED=any npx jest randomWalk
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import seedrandom from 'seedrandom';
import { pickRandomItem, shuffleItems, sortBy } from '@/domain/collections';
import { createFakeServices } from '../../dev/fakes/fakeServices';
import { getWrongResponse } from '../../dev/simulation/responses';
import {
  changeAppState,
  flushPromises,
  launchToHome,
  openMenuItem,
  passGate,
  relaunchApp,
} from '../support/appDriver';
import { getShownQuestion, submitResponse } from '../support/quizDriver';
import { getVisibleControls } from '../support/visibleControls';
import { expectStoredInvariants } from './storedInvariants';

const ACTION_COUNT = Number(process.env.WALK_ACTION_COUNT ?? 200);
const SEED = process.env.WALK_SEED ?? 'walk';
const TIMEOUT_MS = ACTION_COUNT * 1000;
const TEXTS = [
  'Maya',
  ' sam ',
  '',
  '<b>&"',
  'José 🦊',
  'Ana\nBen\nAna',
  'The picture is hard to read.',
];
// Without a bias toward these controls, a walk would rarely reach the end of a quiz.
const FORWARD_CONTROL_PATTERN =
  /^(Next|Practice|Retry|Keep playing|Save|Finish your quiz:.*)$|\d%$|of 3 stars/;

const MENU_ITEM_NAMES = ['Progress', 'Settings', 'Feedback', 'Calculator', 'Blackboard'];

const getRandom = seedrandom.alea(SEED);
const pickItem = (items) => pickRandomItem(items, getRandom);
const backHandlers = new Set();

const pressCounts = new Map();
let tapPosition = 0;

/** Favoring untried controls takes the walk to every screen. */
function pickLeastPressedControl(controls) {
  const getPressCount = ({ props }) => pressCounts.get(props.accessibilityLabel) ?? 0;
  const [control] = sortBy(shuffleItems(controls, getRandom), getPressCount);
  pressCounts.set(control.props.accessibilityLabel, getPressCount(control) + 1);
  return control;
}

function pressRandomControl({ tapCount = 1, isForward = false } = {}) {
  const controls = getVisibleControls();
  const forwardControls = controls.filter(({ props }) =>
    FORWARD_CONTROL_PATTERN.test(props.accessibilityLabel),
  );
  const control =
    isForward && forwardControls.length > 0
      ? pickItem(forwardControls)
      : pickLeastPressedControl(controls);
  // The taps of one action share a position, as a finger's do. A forward control gets none, so the
  // tap guard lets each through and the stores must ignore the repeats themselves.
  tapPosition += 100;
  const event = forwardControls.includes(control)
    ? undefined
    : { nativeEvent: { pageX: tapPosition, pageY: 0 } };
  // One batch, so that the later taps arrive before the next render.
  return act(async () => {
    for (let index = 0; index < tapCount; index += 1) fireEvent.press(control, event);
  });
}

function moveForward() {
  const controlNames = getVisibleControls().map((control) => control.props.accessibilityLabel);

  if (!controlNames.includes('Check')) return pressRandomControl({ isForward: true });
  const question = getShownQuestion();
  const hasAllChoices = !question.choices || screen.getAllByRole('radio').length === 4;
  const wrongResponse = question.misconceptionResponses[0]?.response ?? getWrongResponse(question);
  return submitResponse(hasAllChoices && getRandom() < 0.2 ? wrongResponse : question.answer);
}

function exploreScreen() {
  const isAtGate = screen.queryByTestId('gate-question') && !screen.queryByTestId('dialog');
  return isAtGate ? passGate() : pressRandomControl();
}

function pressSystemBack() {
  const [modal] = screen.UNSAFE_root.findAll((node) => node.type === 'Modal');
  return act(async () => {
    if (modal) modal.props.onRequestClose();
    else [...backHandlers].reverse().some((handleBackPress) => handleBackPress());
  });
}

function typeRandomText() {
  const [field] = screen.queryAllByDisplayValue(/.*/);
  if (!field) return pressRandomControl();
  return act(async () => fireEvent.changeText(field, pickItem(TEXTS)));
}

async function changeClockInBackground({ clock }) {
  await changeAppState('background');
  clock.advanceDays(pickItem([-2, 0, 1, 4]));
  await changeAppState('active');
}

/** Leaves the quiz loop, in which a walk would otherwise spend nearly all of its actions. */
async function relaunchToMenuItem(services) {
  await relaunchApp(services);
  const [playerTile] = screen.queryAllByLabelText(/, \d+%$/);
  if (!playerTile) return;
  await act(async () => fireEvent.press(playerTile));
  await openMenuItem(pickItem(MENU_ITEM_NAMES));
  await exploreScreen();
}

const WEIGHTED_ACTIONS = [
  { weight: 18, performAction: moveForward },
  { weight: 18, performAction: exploreScreen },
  { weight: 3, performAction: () => pressRandomControl({ tapCount: 2 }) },
  { weight: 3, performAction: () => pressRandomControl({ tapCount: 2, isForward: true }) },
  { weight: 3, performAction: typeRandomText },
  { weight: 3, performAction: pressSystemBack },
  { weight: 1, performAction: changeClockInBackground },
  { weight: 1, performAction: relaunchApp },
  { weight: 1, performAction: relaunchToMenuItem },
].flatMap(({ weight, performAction }) => Array(weight).fill(performAction));

function expectWorkingScreen() {
  const controls = getVisibleControls();
  expect(screen.queryByText(/Something went wrong/)).toBeNull();
  expect(controls.length).toBeGreaterThan(0);
  expect(controls.filter(({ props }) => !props.role || !props.accessibilityLabel)).toHaveLength(0);
}

it(
  `survives ${ACTION_COUNT} random actions with seed "${SEED}"`,
  async () => {
    jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
      backHandlers.add(handler);
      return { remove: () => backHandlers.delete(handler) };
    });
    const services = await launchToHome(createFakeServices({ seed: SEED }));

    for (let index = 0; index < ACTION_COUNT; index += 1) {
      await pickItem(WEIGHTED_ACTIONS)(services);
      await flushPromises();
      expectWorkingScreen();
      await act(() => expectStoredInvariants(services));
    }
  },
  TIMEOUT_MS,
);
