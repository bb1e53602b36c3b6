import { MINUTE_MS } from '../utils/time';
import type { Episode } from './model';
import { isRunning } from './runs';

const IDLE_LIMIT_MS = 30 * MINUTE_MS;

/** A clock that jumped back counts too: the true idle time is then unknown. */
export const isIdle = (episode: Episode, now: number): boolean =>
  Math.abs(now - episode.lastActiveAt) >= IDLE_LIMIT_MS;

export const hasEnded = (episode: Episode): boolean =>
  !episode.runs.some(isRunning);

/**
 * - `open`: a run is about to be shown, from Home or on return to the foreground.
 * - `change`: a run is about to be changed.
 * - `touch`: every other touch on a screen that shows a run.
 */
export type QuestionTrigger = 'open' | 'change' | 'touch';

/**
 * Whether to ask "Is this the same patient?". An ended episode can be read
 * without the question on the screen where it was ended, and can be changed
 * once the question has been answered since the end.
 */
export const shouldAskAboutPatient = (
  episode: Episode,
  trigger: QuestionTrigger,
  isAnsweredSinceEnd: boolean,
  now: number,
): boolean => {
  if (isIdle(episode, now)) {
    return true;
  }
  switch (trigger) {
    case 'open':
      return hasEnded(episode);
    case 'change':
      return hasEnded(episode) && !isAnsweredSinceEnd;
    case 'touch':
      return false;
  }
};
