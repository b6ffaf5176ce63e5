import { findCountries } from './countries';

it.each([
  ['+598', 'Uruguay'],
  ['0034', 'Spain'],
  [' espana ', 'Spain'],
  ['UK', 'United Kingdom'],
  ['us', 'United States'],
  ['zealand', 'New Zealand'],
  ['', 'Peru'],
])('puts first for %j: %s', (search, name) => {
  expect(findCountries(search, 'en', 'PE')[0]?.name).toBe(name);
});
