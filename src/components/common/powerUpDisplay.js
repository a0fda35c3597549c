export const POWER_UP_DISPLAY = {
  fiftyFifty: { name: 'Fifty-fifty', icon: 'contrast' },
  secondChance: { name: 'Second chance', icon: 'replay' },
  skip: { name: 'Skip', icon: 'skip-next' },
};
