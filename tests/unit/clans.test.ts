import fc from 'fast-check';
import { expect, test } from 'vitest';
import { outranks, precedenceOf } from '@/rules/clans';
import { clanRoleSchema } from '@/types/clans';

const member = fc.record({
  role: fc.constantFrom(...clanRoleSchema.options),
  since: fc.integer({ min: 0, max: Date.UTC(9999, 0) }),
});

test('precedence goes by rank, then by time served, and fits a double exactly', () => {
  fc.assert(
    fc.property(member, member, (one, other) => {
      const precedence = precedenceOf(one.role, one.since);
      const comesFirst =
        outranks(one.role, other.role) || (one.role === other.role && one.since < other.since);
      expect(precedence < precedenceOf(other.role, other.since)).toBe(comesFirst);
      expect(Number.isSafeInteger(precedence)).toBe(true);
    }),
    { seed: 40 },
  );
});

test('someone outside a clan outranks nobody in it', () => {
  expect(clanRoleSchema.options.filter((role) => outranks(null, role))).toEqual([]);
});
