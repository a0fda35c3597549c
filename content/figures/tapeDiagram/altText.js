import { formatCount } from '../../../src/domain/numberFormat.js';
import { splitIntoRuns } from './runs.js';

const SEGMENT_NOUNS = {
  solid: 'part',
  striped: 'striped part',
  empty: 'unshaded part',
  dashed: 'dashed part',
};

function describeRun(run) {
  const { label, style } = run[0];
  const noun = SEGMENT_NOUNS[style];
  if (run.length > 1) {
    return formatCount(run.length, `equal ${noun}`) + (label && `, each labeled ${label}`);
  }
  return `1 ${noun}` + (label && ` labeled ${label}`);
}

function describeBraceSpan({ startIndex, endIndex }, segmentCount) {
  if (endIndex - startIndex + 1 === segmentCount) return 'the whole tape';
  if (startIndex === endIndex) return `part ${startIndex + 1}`;
  return `parts ${startIndex + 1} to ${endIndex + 1}`;
}

function describeTape({ label, segments, braces }) {
  const runs = splitIntoRuns(segments, (segment) =>
    [segment.value, segment.label, segment.style].join(),
  );
  return [
    `${label ? `Tape labeled ${label}` : 'A tape'}: ${runs.map(describeRun).join(', then ')}.`,
    ...braces.map(
      (brace) =>
        `A brace labeled ${brace.label} spans ${describeBraceSpan(brace, segments.length)}.`,
    ),
  ];
}

export function describeTapeDiagram({ tapes, totalLabel }) {
  const values = new Set(tapes.flatMap((tape) => tape.segments.map((segment) => segment.value)));
  return [
    'Tape diagram.',
    ...tapes.flatMap(describeTape),
    tapes.length > 1 && values.size === 1 && 'All parts are the same size.',
    totalLabel && `A brace labeled ${totalLabel} joins the tapes.`,
  ]
    .filter(Boolean)
    .join(' ');
}
