const createDigitKey = (digit) => ({ name: digit, group: 'number', symbol: digit, label: digit });

export const COLUMN_COUNT = 5;

/** `name` is the key of `applyCalculatorKey`, and `label` is what a screen reader says. */
export const KEY_ROWS = [
  [
    { name: 'MC', group: 'memory', symbol: 'MC', label: 'Clear memory' },
    { name: 'MR', group: 'memory', symbol: 'MR', label: 'Recall memory' },
    { name: 'M+', group: 'memory', symbol: 'M+', label: 'Add to memory' },
    { name: 'M-', group: 'memory', symbol: 'M−', label: 'Subtract from memory' },
    { name: 'backspace', group: 'deletion', icon: 'backspace', label: 'Delete' },
  ],
  [
    { name: 'C', group: 'deletion', symbol: 'C', label: 'Clear' },
    { name: '(', group: 'function', symbol: '(', label: 'Open parenthesis' },
    { name: ')', group: 'function', symbol: ')', label: 'Close parenthesis' },
    { name: '%', group: 'function', symbol: '%', label: 'Percent' },
    { name: '/', group: 'operator', symbol: '÷', label: 'Divided by' },
  ],
  [
    { name: 'square', group: 'function', symbol: 'x²', label: 'Squared' },
    ...[...'789'].map(createDigitKey),
    { name: '*', group: 'operator', symbol: '×', label: 'Times' },
  ],
  [
    { name: 'sqrt', group: 'function', symbol: '√', label: 'Square root' },
    ...[...'456'].map(createDigitKey),
    { name: '-', group: 'operator', symbol: '−', label: 'Minus' },
  ],
  [
    { name: 'pi', group: 'function', symbol: 'π', label: 'Pi' },
    ...[...'123'].map(createDigitKey),
    { name: '+', group: 'operator', symbol: '+', label: 'Plus' },
  ],
  [
    { name: '.', group: 'number', symbol: '.', label: 'Decimal point' },
    { ...createDigitKey('0'), columnSpan: 2 },
    { name: '=', group: 'equals', symbol: '=', label: 'Equals', columnSpan: 2 },
  ],
];
