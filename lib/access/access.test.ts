import { decideAccess } from './access';

const SPENT = { plan: 'free', freeReadsUsed: 3, roundMode: null };

test('the third read is free', () => {
  expect(decideAccess('read', { ...SPENT, freeReadsUsed: 2 })).toBe('open');
});

describe.each(['read', 'round', 'stats'])('with the free reads spent, %s', (feature) => {
  test.each(['free', 'trialEnded', 'unconfirmed'])('needs a plan when %s', (plan) => {
    expect(decideAccess(feature, { ...SPENT, plan })).toBe('needsPlan');
  });

  test.each(['trial', 'paid'])('is open when %s', (plan) => {
    expect(decideAccess(feature, { ...SPENT, plan })).toBe('open');
  });
});

test.each(['round', 'stats'])('free reads don’t open %s', (feature) => {
  expect(decideAccess(feature, { ...SPENT, freeReadsUsed: 0 })).toBe('needsPlan');
});

test('the last free read can still be plumbed', () => {
  expect(decideAccess('plumb', SPENT)).toBe('open');
});

test('a round in progress stays open without a plan', () => {
  expect(decideAccess('round', { ...SPENT, roundMode: 'withReads' })).toBe('open');
});

test('a round in progress gives no more reads', () => {
  expect(decideAccess('read', { ...SPENT, roundMode: 'withReads' })).toBe('needsPlan');
});

test.each(['read', 'plumb'])('a Log only round offers no %s, even on a plan', (feature) => {
  expect(decideAccess(feature, { ...SPENT, plan: 'paid', roundMode: 'logOnly' })).toBe('logOnly');
});
