import { createDirectionsUrl } from './createDirectionsUrl';

const PROPERTY = { street: 'Mühlenweg 4 & 6', postcode: '01067', city: 'Dresden', lat: null, lng: null };

test.each([
  ['ios', 'https://maps.apple.com/?daddr=M%C3%BChlenweg%204%20%26%206%2C%2001067%20Dresden'],
  ['android', 'geo:0,0?q=M%C3%BChlenweg%204%20%26%206%2C%2001067%20Dresden'],
])('on %s, the URL holds the encoded address', (platform, expectedUrl) => {
  expect(createDirectionsUrl(PROPERTY, platform)).toBe(expectedUrl);
});

test('coordinates take precedence over the address', () => {
  expect(createDirectionsUrl({ ...PROPERTY, lat: 51.48, lng: 0 }, 'android')).toBe('geo:0,0?q=51.48,0');
});
