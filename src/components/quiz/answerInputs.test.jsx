import { GRADERS } from '@/domain/grading';
import { ANSWER_INPUTS } from './answerInputs';

it.each(Object.keys(GRADERS))('the question kind %s has an input component', (kind) => {
  expect(ANSWER_INPUTS[kind].Input).toBeDefined();
});
