export const DESTINATIONS = ['read', 'speed', 'round'] as const;

type Destination = (typeof DESTINATIONS)[number];
export type LinkRoute = '/' | `/${Destination}`;

export function linkTo(destination: Destination): string {
  return `borrowline://${destination}`;
}

/** Golfers type links into Shortcuts, so case, spaces and slashes are forgiven. The rest go Home. */
export function routeOfLink(url: string): LinkRoute {
  const [address] = url.toLowerCase().split(/[?#]/);
  const tidied = address.replace(/\/|\s|%20/g, '');
  const destination = DESTINATIONS.find((name) => tidied === `borrowline:${name}`);
  return destination ? `/${destination}` : '/';
}
