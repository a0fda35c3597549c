import {
  createClassCountQuestion,
  createExactNameQuestion,
  createNameClaimQuestion,
} from './namingTemplates.js';
import {
  createPropertySearchQuestion,
  createSharedPropertyQuestion,
  createSortingRuleQuestion,
  createSortingTableQuestion,
} from './propertyTemplates.js';
import { createCollectionCountQuestion, createShapeOrderQuestion } from './wordProblemTemplates.js';

export default [
  {
    id: 'property-search',
    difficulty: 1,
    questionCount: 3,
    createQuestion: createPropertySearchQuestion,
  },
  { id: 'exact-name', difficulty: 1, questionCount: 5, createQuestion: createExactNameQuestion },
  {
    id: 'sorting-table',
    difficulty: 1,
    questionCount: 4,
    createQuestion: createSortingTableQuestion,
  },
  {
    id: 'shared-property',
    difficulty: 2,
    questionCount: 4,
    createQuestion: createSharedPropertyQuestion,
  },
  { id: 'class-count', difficulty: 2, questionCount: 7, createQuestion: createClassCountQuestion },
  { id: 'shape-order', difficulty: 2, questionCount: 4, createQuestion: createShapeOrderQuestion },
  { id: 'name-claim', difficulty: 2, questionCount: 5, createQuestion: createNameClaimQuestion },
  {
    id: 'collection-count',
    difficulty: 3,
    questionCount: 5,
    createQuestion: createCollectionCountQuestion,
  },
  {
    id: 'sorting-rule',
    difficulty: 3,
    questionCount: 3,
    createQuestion: createSortingRuleQuestion,
  },
];
