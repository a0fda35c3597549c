const ORDINAL_RULES = new Intl.PluralRules('en-US', { type: 'ordinal' });
const ORDINAL_SUFFIXES = { one: 'st', two: 'nd', few: 'rd', other: 'th' };

/** Gives "1st", "12th" or "23rd". */
export function formatOrdinal(position) {
  return `${position}${ORDINAL_SUFFIXES[ORDINAL_RULES.select(position)]}`;
}
