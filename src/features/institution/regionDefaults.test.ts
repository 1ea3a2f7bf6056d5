import { suggestRegion } from './regionDefaults';

const GHANA = { code: 'GH', name: 'Ghana', currencyCodes: ['GHS'], timeZoneIds: ['Africa/Accra'] };
const UNITED_STATES = {
  code: 'US',
  name: 'United States',
  currencyCodes: ['USD'],
  timeZoneIds: ['America/Chicago', 'America/New_York'],
};

test('a country with one time zone decides the whole region', () => {
  expect(suggestRegion(GHANA, 'Europe/Paris')).toEqual({
    country: 'GH',
    currency: 'GHS',
    timeZone: 'Africa/Accra',
  });
});

test('the phone decides among several time zones', () => {
  expect(suggestRegion(UNITED_STATES, 'America/New_York').timeZone).toBe('America/New_York');
});

test('no time zone is guessed for a phone in another country', () => {
  expect(suggestRegion(UNITED_STATES, 'Africa/Accra').timeZone).toBe('');
});
