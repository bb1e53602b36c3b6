/** "1 dose", "2 doses". */
export const formatCount = (count: number, noun: string): string =>
  `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;

export const formatVolume = (volumeMl: number): string =>
  `${volumeMl.toLocaleString('en-US')} mL`;

/** Joins each number to the word after it with a no-break space, so that a line never ends between a dose and its unit. */
export const keepUnitsAttached = (text: string): string =>
  text.replace(/([0-9]) (?=[a-z])/gi, '$1\u00a0');
