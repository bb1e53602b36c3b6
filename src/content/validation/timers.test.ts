import { runRule } from './fixtures';
import { findTimerAnswerViolations, findTimerViolations } from './timers';

test('rejects a timer that no check can answer', () => {
  expect(
    runRule(findTimerViolations, ({ timer }) => (timer.cancelItemIds = [])),
  ).toEqual([
    'checklists/beta.json: beta-timer: no cancel item and no repeatable start item',
  ]);
});

test('accepts a timer that a repeatable action restarts', () => {
  const violations = runRule(findTimerViolations, ({ timer, action }) => {
    timer.cancelItemIds = [];
    action.isRepeatable = true;
  });
  expect(violations).toEqual([]);
});

test('rejects a timer whose starting dose also checks its cancel action', () => {
  expect(
    runRule(
      findTimerViolations,
      ({ timer }) => (timer.startItemIds = ['beta-drug']),
    ),
  ).toEqual([
    "checklists/beta.json: beta-timer: 'beta-drug' both starts and cancels the timer",
  ]);
});

test('rejects an answer item that is neither a start nor a cancel item', () => {
  expect(
    runRule(
      findTimerAnswerViolations,
      ({ timer }) => (timer.cancelItemIds = []),
    ),
  ).toEqual([
    "checklists/beta.json: beta-timer: answer item 'beta-drug' neither restarts nor cancels the timer",
  ]);
});

test('rejects an answer item that starts the timer but cannot be checked again', () => {
  expect(
    runRule(
      findTimerAnswerViolations,
      ({ timer }) => (timer.answerItemIds = ['beta-call']),
    ),
  ).toEqual([
    "checklists/beta.json: beta-timer: answer item 'beta-call' neither restarts nor cancels the timer",
  ]);
});

test('accepts a repeatable start item as an answer item', () => {
  const violations = runRule(findTimerAnswerViolations, ({ timer, action }) => {
    timer.answerItemIds = ['beta-call'];
    action.isRepeatable = true;
  });
  expect(violations).toEqual([]);
});

test('rejects more than 3 answer items', () => {
  expect(
    runRule(
      findTimerAnswerViolations,
      ({ timer }) => (timer.answerItemIds = Array(4).fill('beta-give')),
    ),
  ).toEqual(['checklists/beta.json: beta-timer: more than 3 answerItemIds']);
});
