import { telLink } from './telLink';

test.each([
  ['(+52) 33 0155-1000', 'tel:+523301551000'],
  ['33.0155.1000 ext. 12', 'tel:3301551000'],
  ['33 0155 1000 / 33 0155 2000', 'tel:3301551000'],
  ['*21*3301551000#', 'tel:3301551000'],
  ['Radio 4', undefined],
  ['https://example.com', undefined],
])('%s dials %s', (text, link) => {
  expect(telLink(text)).toBe(link);
});
