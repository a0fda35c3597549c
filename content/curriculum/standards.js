const GRADE_LIMITS = {
  maxWholeNumber: 1_000_000,
  maxDecimalPlaces: 2,
  denominators: [2, 3, 4, 5, 6, 8, 10, 12, 100],
};

// One degree is 1/360 of a turn.
const TURN_DENOMINATORS = [...GRADE_LIMITS.denominators, 360];

const DOMAIN_TITLES = {
  OA: 'Operations and Algebraic Thinking',
  NBT: 'Number and Operations in Base Ten',
  NF: 'Number and Operations: Fractions',
  MD: 'Measurement and Data',
  G: 'Geometry',
};

const DEFINITIONS = [
  { code: '4.OA.A.1', summary: 'Read a multiplication equation as “times as many”.' },
  {
    code: '4.OA.A.2',
    summary: 'Multiply or divide to solve stories that compare two amounts.',
    limits: { maxWholeNumber: 10_000 },
  },
  { code: '4.OA.A.3', summary: 'Solve stories with several steps, and make sense of remainders.' },
  {
    code: '4.OA.B.4',
    summary: 'Find factors and multiples, and tell prime from composite.',
    limits: { maxWholeNumber: 100 },
  },
  {
    code: '4.OA.C.5',
    summary: 'Follow a rule to grow a pattern, and describe what happens.',
    limits: { maxWholeNumber: 10_000 },
  },
  { code: '4.NBT.A.1', summary: 'Know that each place is worth ten times the place to its right.' },
  { code: '4.NBT.A.2', summary: 'Read, write and compare numbers up to one million.' },
  { code: '4.NBT.A.3', summary: 'Round large numbers to any place.' },
  { code: '4.NBT.B.4', summary: 'Add and subtract large numbers in columns.' },
  {
    code: '4.NBT.B.5',
    summary: 'Multiply up to four digits by one digit, and two digits by two.',
    limits: {
      maxFactorDigitCounts: [
        { longer: 4, shorter: 1 },
        { longer: 2, shorter: 2 },
      ],
    },
  },
  {
    code: '4.NBT.B.6',
    summary: 'Divide up to four digits by one digit, with remainders.',
    limits: { maxDivisionDigitCounts: { dividend: 4, divisor: 1 } },
  },
  { code: '4.NF.A.1', summary: 'Recognize and make fractions that name the same amount.' },
  { code: '4.NF.A.2', summary: 'Compare fractions whose numerators and denominators differ.' },
  { code: '4.NF.B.3', summary: 'Build a fraction by adding same-size pieces.' },
  {
    code: '4.NF.B.3a',
    parentCode: '4.NF.B.3',
    summary: 'Add and subtract fractions by joining and removing pieces.',
  },
  {
    code: '4.NF.B.3b',
    parentCode: '4.NF.B.3',
    summary: 'Split a fraction into a sum in more than one way.',
  },
  {
    code: '4.NF.B.3c',
    parentCode: '4.NF.B.3',
    summary: 'Add and subtract mixed numbers with the same denominator.',
  },
  {
    code: '4.NF.B.3d',
    parentCode: '4.NF.B.3',
    summary: 'Solve stories that add or subtract fractions.',
  },
  { code: '4.NF.B.4', summary: 'Multiply a fraction by a whole number.' },
  { code: '4.NF.B.4a', parentCode: '4.NF.B.4', summary: 'See a fraction as copies of one piece.' },
  {
    code: '4.NF.B.4b',
    parentCode: '4.NF.B.4',
    summary: 'Count the pieces in equal groups of a fraction.',
  },
  {
    code: '4.NF.B.4c',
    parentCode: '4.NF.B.4',
    summary: 'Solve stories about equal groups of a fraction.',
  },
  {
    code: '4.NF.C.5',
    summary: 'Turn tenths into hundredths, and add the two.',
    limits: { answerDenominators: [10, 100] },
  },
  {
    code: '4.NF.C.6',
    summary: 'Use decimals for tenths and hundredths.',
    limits: { answerDenominators: [10, 100] },
  },
  { code: '4.NF.C.7', summary: 'Compare decimals up to hundredths.' },
  { code: '4.MD.A.1', summary: 'Change a larger unit of measure into a smaller one.' },
  { code: '4.MD.A.2', summary: 'Solve stories about length, time, volume, mass and money.' },
  { code: '4.MD.A.3', summary: 'Find the area, the perimeter or a missing side of a rectangle.' },
  {
    code: '4.MD.B.4',
    summary: 'Make line plots with fractions, and use them to solve problems.',
    limits: { answerDenominators: [2, 4, 8] },
  },
  { code: '4.MD.C.5', summary: 'Know what an angle is and how it is measured.' },
  {
    code: '4.MD.C.5a',
    parentCode: '4.MD.C.5',
    summary: 'See an angle as part of a full turn of 360 degrees.',
    limits: { denominators: TURN_DENOMINATORS },
  },
  {
    code: '4.MD.C.5b',
    parentCode: '4.MD.C.5',
    summary: 'Measure an angle by counting one-degree turns.',
    limits: { denominators: TURN_DENOMINATORS },
  },
  {
    code: '4.MD.C.6',
    summary: 'Measure and draw angles with a protractor.',
    limits: { denominators: TURN_DENOMINATORS },
  },
  {
    code: '4.MD.C.7',
    summary: 'Add and subtract to find a missing angle.',
    limits: { denominators: TURN_DENOMINATORS },
  },
  {
    code: '4.G.A.1',
    summary: 'Name lines, rays and angles, and spot parallel and perpendicular lines.',
  },
  { code: '4.G.A.2', summary: 'Sort shapes by their sides and angles.' },
  { code: '4.G.A.3', summary: 'Find the lines that fold a shape into matching halves.' },
  {
    code: '3.MD.B.3',
    summary: 'Read bar graphs and picture graphs that use a scale.',
    limits: { maxWholeNumber: 1000 },
  },
  {
    code: '3.MD.B.4',
    summary: 'Measure to a quarter inch, and show the lengths on a line plot.',
    limits: { answerDenominators: [2, 4] },
  },
];

function createStandard({ code, parentCode = null, summary, limits }) {
  const [grade, domainCode] = code.split('.');
  return {
    code,
    parentCode,
    grade: Number(grade),
    domain: DOMAIN_TITLES[domainCode],
    summary,
    limits: { ...GRADE_LIMITS, ...limits },
  };
}

/**
 * The Common Core standards of grade 4, and the two of grade 3 that the graph chapters review.
 * `summary` is written for parents. `parentCode` is set on lettered sub-standards.
 * The rules in content/checks enforce `limits`.
 * @type {Array<{ code: string, parentCode: string | null, grade: number, domain: string, summary: string, limits: object }>}
 */
export const standards = DEFINITIONS.map(createStandard);

export function getStandard(code) {
  return standards.find((standard) => standard.code === code);
}
