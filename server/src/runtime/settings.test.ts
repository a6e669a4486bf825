import { expect, test } from 'vitest';
import { parseSettings } from './settings.ts';

const environment = {
  DATABASE_URL: 'postgres://kerbside:secret@db.example/kerbside',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Kerbside <lessons@kerbside.example>',
  PUBLIC_URL: 'https://kerbside.example/',
  PORT: '4000',
};

test('optional settings default to loopback, no trusted proxy and running jobs', () => {
  expect(parseSettings({ ...environment, HOST: '' })).toMatchObject({
    host: '127.0.0.1',
    trustProxy: undefined,
    runJobs: true,
  });
});

test('PUBLIC_URL loses its trailing slash', () => {
  expect(parseSettings(environment).publicUrl).toBe('https://kerbside.example');
});

test('the error names every missing variable', () => {
  expect(() => parseSettings({})).toThrow(/DATABASE_URL.*SMTP_URL.*MAIL_FROM.*PUBLIC_URL.*PORT/s);
});

test.for([
  ['DATABASE_URL', 'mysql://db.example'],
  ['SMTP_URL', 'mail.example'],
  ['MAIL_FROM', 'Kerbside'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '1'],
  ['DATABASE_POOL_SIZE', '0'],
] as const)('%s=%s is refused by name', ([name, value]) => {
  expect(() => parseSettings({ ...environment, [name]: value })).toThrow(name);
});

test('TRUST_PROXY takes a list of addresses and ranges', () => {
  const settings = parseSettings({ ...environment, TRUST_PROXY: '::1, 10.0.0.0/8' });

  expect(settings.trustProxy).toEqual(['::1', '10.0.0.0/8']);
});
