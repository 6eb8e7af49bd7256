import { planStatus } from './plan';

const PAID = { active: true, trialEndsAt: null, checkedAt: '2026-06-01T12:00:00.000Z' };
const TRIAL = { ...PAID, trialEndsAt: '2026-06-08T12:00:00.000Z' };

const statusAt = (entitlement, time) => planStatus(entitlement, new Date(time));

test('a golfer is on the free plan until the store has answered', () => {
  expect(statusAt(null, '2026-06-01T12:00:00Z')).toBe('free');
});

test('a cached plan is trusted to the end of its 30th day', () => {
  expect(statusAt(PAID, '2026-07-01T12:00:00.000Z')).toBe('paid');
});

test('a cached plan is not trusted a moment longer', () => {
  expect(statusAt(PAID, '2026-07-01T12:00:00.001Z')).toBe('unconfirmed');
});

test('a small correction of the clock keeps the plan', () => {
  expect(statusAt(PAID, '2026-06-01T11:00:00Z')).toBe('paid');
});

test('winding the clock back a year doesn’t add a year', () => {
  expect(statusAt(PAID, '2025-06-01T12:00:00Z')).toBe('unconfirmed');
});

test('a cached trial lasts until its end', () => {
  expect(statusAt(TRIAL, '2026-06-08T11:59:59.999Z')).toBe('trial');
});

test('a cached trial ends on time, although its 30 days have not run out', () => {
  expect(statusAt(TRIAL, '2026-06-08T12:00:00.000Z')).toBe('trialEnded');
});

test('a trial that the store calls active after its end has become a paid plan', () => {
  const converted = { ...TRIAL, checkedAt: '2026-06-09T12:00:00.000Z' };
  expect(statusAt(converted, '2026-06-10T12:00:00Z')).toBe('paid');
});
