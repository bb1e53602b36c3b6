/** "1 dose", "2 doses". */
export const formatCount = (count: number, noun: string): string =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;

export const formatVolume = (volumeMl: number): string =>
  `${volumeMl.toLocaleString('en-US')} mL`;

export const NO_BREAK_SPACE = '\u00a0';

/** Joins each number to its unit with a no-break space, so that a line never ends between a dose and its unit. */
export const keepUnitsAttached = (text: string): string =>
  text.replace(
    /([0-9]) (?=(mg|mcg|g|mL|L|mEq|units?|J|kg|min|minutes?|hours?)\b)/g,
    `$1${NO_BREAK_SPACE}`,
  );
