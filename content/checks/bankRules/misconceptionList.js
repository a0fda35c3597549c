import { createBankRule, findDuplicates } from '../rule.js';
import { findSchemaFaults, misconceptionSchema } from '../schemas.js';

const MISCONCEPTION_COUNT = 80;

export default createBankRule('misconception-list', ({ misconceptions, curriculumChapters }) => [
  misconceptions.length !== MISCONCEPTION_COUNT &&
    `expected ${MISCONCEPTION_COUNT} misconceptions, found ${misconceptions.length}`,
  ...findDuplicates(misconceptions.map(({ id }) => id)).map(
    (id) => `misconception id "${id}" is used twice`,
  ),
  ...misconceptions.flatMap((misconception) =>
    findSchemaFaults(misconceptionSchema, misconception).map(
      (fault) => `${misconception.id}.${fault}`,
    ),
  ),
  ...misconceptions
    .filter(({ chapterId }) => !curriculumChapters.some(({ id }) => id === chapterId))
    .map(({ id, chapterId }) => `${id} has the unknown chapterId "${chapterId}"`),
]);
