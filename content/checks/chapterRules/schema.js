import { createRule } from '../rule.js';
import { chapterSchema, findSchemaFaults, pictureSchema, questionSchema } from '../schemas.js';

// Questions are validated one by one, so that each finding has the id of its question.
function selectItems({ chapter, pictures }) {
  return [
    { id: chapter.id, schema: chapterSchema, value: { ...chapter, questions: [] } },
    ...chapter.questions.map((value) => ({ id: value.id, schema: questionSchema, value })),
    ...pictures.map((value) => ({ id: value.id, schema: pictureSchema, value })),
  ];
}

export default createRule('schema', selectItems, ({ schema, value }) =>
  findSchemaFaults(schema, value),
);
