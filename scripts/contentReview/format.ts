import type { DoseGroup, Reference } from '../../src/content/schema';
import { formatCount } from '../../src/shared/utils/text';

export const ACCESS_LABELS: Record<Reference['access'], string> = {
  full: 'Read in full',
  partial: 'Read in part',
  none: 'Not opened',
};

/** Uses the largest unit that divides `seconds`, so that nothing is rounded. */
export const formatExactDuration = (seconds: number): string => {
  if (seconds % 3600 === 0) {
    return formatCount(seconds / 3600, 'hour');
  }
  return seconds % 60 === 0
    ? formatCount(seconds / 60, 'minute')
    : formatCount(seconds, 'second');
};

export const formatDoseLimits = ({
  minimumIntervalSeconds,
  maximumDoseCount,
}: DoseGroup): string =>
  [
    minimumIntervalSeconds &&
      `sooner than ${formatExactDuration(minimumIntervalSeconds)}`,
    maximumDoseCount && `past ${formatCount(maximumDoseCount, 'dose')}`,
  ]
    .filter(Boolean)
    .join(' or ');
