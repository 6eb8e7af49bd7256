import fc from 'fast-check';
import { routeOfLink } from './links';

test.each([
  ['borrowline://read', '/read'],
  ['borrowline://speed', '/speed'],
  ['borrowline://round', '/round'],
  ['Borrowline://READ', '/read'],
  ['borrowline:///read/', '/read'],
  ['borrowline:read', '/read'],
  [' borrowline://read%20', '/read'],
  ['borrowline://round?from=siri#top', '/round'],
])('“%s” opens %s', (url, route) => {
  expect(routeOfLink(url)).toBe(route);
});

test.each([
  'borrowline:///',
  'borrowline://reads',
  'borrowline://speed/roll',
  'borrowline://_sitemap',
  'borrowline://%',
  'exp+borrowline://expo-development-client/?url=http%3A%2F%2Flocalhost%3A8081',
])('“%s” opens Home', (url) => {
  expect(routeOfLink(url)).toBe('/');
});

test('no query changes where a link leads', () => {
  fc.assert(
    fc.property(fc.string(), (query) => routeOfLink(`borrowline://speed?${query}`) === '/speed'),
  );
});
