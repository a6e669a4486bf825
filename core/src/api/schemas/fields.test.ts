import { expect, test } from 'vitest';
import {
  blockBodySchema,
  declineBodySchema,
  emailSchema,
  instantInputSchema,
  nameSchema,
  phoneSchema,
  postcodeSchema,
} from '../../index.ts';

test.each([
  '07700900123',
  '07700 900 123',
  '+44 7700 900123',
  '+44 (0)7700 900123',
  '0044 7700-900123',
])('phone "%s" is normalised', (text) => {
  expect(phoneSchema.parse(text)).toBe('+447700900123');
});

test.each(['ls63hn', ' LS6  3HN ', 'ls 6 3hn', 'LS6-3HN', 'LS6 3HN. ', 'LS6\u00a03HN'])(
  'postcode "%s" is normalised',
  (text) => {
    expect(postcodeSchema.parse(text)).toBe('LS6 3HN');
  },
);

test('an outcode alone is refused with an example', () => {
  expect(postcodeSchema.safeParse('LS6').error.issues[0].message).toBe(
    'Enter a full postcode, like LS6 3HN',
  );
});

test('an email is trimmed and lower-cased', () => {
  expect(emailSchema.parse(" Sam.O'Neill@Example.COM ")).toBe("sam.o'neill@example.com");
});

test.each(["O'Neill", 'Siân', '李', '👩‍🏫', '<b>Sam</b>'])('the name %s is unchanged', (name) => {
  expect(nameSchema.parse(name)).toBe(name);
});

test.each([' Sam   Okafor ', 'Sam\tOkafor', 'Sam\u00a0 Okafor'])(
  'the spaces in %j collapse',
  (name) => {
    expect(nameSchema.parse(name)).toBe('Sam Okafor');
  },
);

test('free text keeps at most one blank line in a row', () => {
  const text = 'Car is off.\n\n \n\nSorry.';
  expect(declineBodySchema.parse({ reason: 'other', text }).text).toBe('Car is off.\n\nSorry.');
});

test.each(['a\u0000b', 'a\ud800b', '   '])('the name %j is refused', (name) => {
  expect(nameSchema.safeParse(name).success).toBe(false);
});

test.each(['2027-02-30T10:00:00Z', '2027-01-20T10:00:00', '9999-01-01T00:00:00Z'])(
  'the instant %s is refused',
  (text) => {
    expect(instantInputSchema.safeParse(text).success).toBe(false);
  },
);

test.each([
  ['Sorry', false],
  ['Sorry     ', false],
  ['Car is off', true],
])('declining with other and "%s" is valid: %s', (text, expected) => {
  expect(declineBodySchema.safeParse({ reason: 'other', text }).success).toBe(expected);
});

test('a block with an unparsable start reports startAt', () => {
  const result = blockBodySchema.safeParse({
    startAt: 'soon',
    endAt: '2027-01-20T10:00:00Z',
    repeatUntil: '2027-02-01',
  });
  expect(result.error.issues[0].path).toEqual(['startAt']);
});
