import { evaluateStatements } from '../../../checks/math/statements.js';
import * as conversionModule from './conversions.js';

const CONVERSIONS = Object.values(conversionModule).filter((value) => value.factor);

describe('formatConversionFact', () => {
  it.each(CONVERSIONS)(
    'gives a true equation for $largeUnit.plural to $smallUnit.plural',
    (conversion) => {
      const fact = conversionModule.formatConversionFact(conversion);
      expect(evaluateStatements(fact)).toMatchObject([{ isTrue: true }]);
    },
  );
});
