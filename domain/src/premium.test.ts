import { canAddMember, EARLY_ACCESS, isPremium, tierAllows } from './premium.ts';

const free = { memberTier: 'free', premiumExpiresAt: null };
const premium = { memberTier: 'premium', premiumExpiresAt: '2027-04-01T00:00:00.000Z' };
const EXPIRES_MS = Date.parse(premium.premiumExpiresAt);
const NOW_MS = Date.parse('2027-03-02T20:00Z');

test('Premium holds until the moment it expires', () => {
  expect([isPremium(premium, EXPIRES_MS - 1), isPremium(premium, EXPIRES_MS)]).toEqual([true, false]);
});

test('a free family can add a second member but no third', () => {
  expect([canAddMember(free, 1, NOW_MS), canAddMember(free, 2, NOW_MS)]).toEqual([true, false]);
});

test('a Premium family can add any number of members', () => {
  expect(canAddMember(premium, 12, NOW_MS)).toBe(true);
});

test('a family whose Premium lapsed can add no more', () => {
  expect(canAddMember(premium, 3, EXPIRES_MS)).toBe(false);
});

test.each(['advanced-stats', 'custom-backgrounds'])('%s needs Premium', (feature) => {
  expect([tierAllows(free, feature, NOW_MS), tierAllows(premium, feature, NOW_MS)]).toEqual([false, true]);
});

test.each(EARLY_ACCESS)('$feature opens to everyone on $opensOn', ({ feature, opensOn }) => {
  const opensMs = Date.parse(opensOn);

  expect([tierAllows(free, feature, opensMs - 1), tierAllows(free, feature, opensMs)]).toEqual([false, true]);
});
