import {
  applyKeypadKey,
  canEnterOnKeypad,
  createAnswerEntry,
  formatTypedNumber,
  getEntryResponse,
  splitResponseFields,
} from './answerEntry.js';

function typeKeys(question, keys) {
  return getEntryResponse(keys.reduce(applyKeypadKey, createAnswerEntry(question)));
}

describe('keypad entry', () => {
  it.each([
    { kind: 'numeric', keys: ['4', '.', '5'], expected: '4.5' },
    { kind: 'numeric', keys: ['4', 'backspace', 'backspace', '6'], expected: '6' },
    { kind: 'numeric', keys: [...'123456789'], expected: '12345678' },
    { kind: 'fraction', keys: ['5', 'nextField', '6'], expected: '5/6' },
    { kind: 'fraction', keys: ['5', 'nextField', '6', 'nextField', '2'], expected: '2 5/6' },
    { kind: 'fraction', keys: ['nextField', 'nextField', '2'], expected: '2' },
    { kind: 'fraction', keys: ['5'], expected: '5/' },
    { kind: 'fraction', keys: ['nextField', '6', 'nextField', '2'], expected: '2 /6' },
  ])('composes the $kind response "$expected"', ({ kind, keys, expected }) => {
    expect(typeKeys({ kind }, keys)).toBe(expected);
  });

  it('starts in the whole field when a mixed number is requested', () => {
    expect(createAnswerEntry({ kind: 'fraction', answerForm: 'mixed' }).activeField).toBe('whole');
  });
});

it.each([
  { text: '45000', expected: '45,000' },
  { text: '1234.5678', expected: '1,234.5678' },
  { text: '0045', expected: '0045' },
  { text: '.4567', expected: '.4567' },
])('formatTypedNumber displays $text as $expected', ({ text, expected }) => {
  expect(formatTypedNumber(text)).toBe(expected);
});

it.each(['4', '5/6', '2 5/6'])(
  'getEntryResponse inverts splitResponseFields for %s',
  (response) => {
    const entry = {
      ...createAnswerEntry({ kind: 'fraction' }),
      ...splitResponseFields('fraction', response),
    };

    expect(getEntryResponse(entry)).toBe(response);
  },
);

it.each([
  { kind: 'numeric', response: '12345.67', expected: true },
  { kind: 'numeric', response: '123456789', expected: false },
  { kind: 'numeric', response: '-4', expected: false },
  { kind: 'fraction', response: '3 7/100', expected: true },
  { kind: 'fraction', response: '1.5/2', expected: false },
])(
  'canEnterOnKeypad is $expected for the $kind response $response',
  ({ kind, response, expected }) => {
    expect(canEnterOnKeypad(kind, response)).toBe(expected);
  },
);
