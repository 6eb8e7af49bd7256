import { routeOfLink } from '@/lib/glance/links';

interface SystemLink {
  /** A whole URL, or a path if the router was given its starting location. */
  path: string;
  /** Whether it launched the app. */
  initial: boolean;
}

/** The router opens the link that launches the app. Null leaves later ones to `LinkOpener`. */
export function redirectSystemPath({ path, initial }: SystemLink): string | null {
  if (!initial) return null;
  return path.startsWith('/') ? path : routeOfLink(path);
}
