export const skinTones = { light: '#ffdfc4', tan: '#eebb8d', brown: '#c98d5e', deep: '#96603b' };

export const hairTones = { black: '#3a2c26', brown: '#74462a', red: '#d9662b', blond: '#f3c557' };

/** Fur and material colors that figures do not need. */
export const materialTones = {
  charcoal: '#4b4854',
  slate: '#9aa5b8',
  silver: '#e3e6ec',
  rose: '#ffc2cc',
  wood: '#e6b980',
  gold: '#f0ac2f',
};
