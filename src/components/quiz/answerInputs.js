import ChoiceInput from './ChoiceInput';
import FractionInput from './FractionInput';
import NumericInput from './NumericInput';
import TapFigureInput from './TapFigureInput';

/**
 * The input for each question kind. `Input` takes `{ question, choices, entry, onChange }`. A kind
 * with an `extraKey` is typed on the keypad; the others are picked below the question.
 */
export const ANSWER_INPUTS = {
  choice: { Input: ChoiceInput },
  numeric: { Input: NumericInput, extraKey: '.' },
  fraction: { Input: FractionInput, extraKey: 'nextField' },
  tapFigure: { Input: TapFigureInput },
};
