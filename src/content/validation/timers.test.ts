import { runRule } from './fixtures';
import { findTimerViolations } from './timers';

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
