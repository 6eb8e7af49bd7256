/**
 * What the golfer sees without opening the app. It is all finished text, since the layouts can call
 * none of our code. A part that doesn't apply is left out, never null, which iOS can't store.
 */

export type HoleProgress = 'played' | 'current' | 'ahead';

export interface ActivityContent {
  title: string;
  hole: string;
  puttCount: string;
  /** Left out of a Log only round. */
  strokesGained?: string;
  /** The one figure that fits beside the hole in the Dynamic Island. */
  score: string;
  /** All eighteen, in the order of play. */
  holes: HoleProgress[];
  /** For screen readers. */
  spoken: string;
}

export interface WidgetContent {
  speed: string;
  /** The round in play, or else the last one. Left out before the first round. */
  round?: { label: string; title: string; totals: string; score: string };
  /** What a tap does. */
  action: { label: string; url: string };
}

export interface Glance {
  widget: WidgetContent;
  /** Null unless a round is in play. */
  activity: ActivityContent | null;
}

/** The system's surfaces around the app. It may refuse any request, by throwing or rejecting. */
export interface GlanceService {
  updateWidgets(content: WidgetContent): void;
  /** True also for one from an earlier launch. False once it is swiped away or the system ends it. */
  hasActivity(): boolean;
  startActivity(content: ActivityContent): void;
  updateActivity(content: ActivityContent): Promise<void>;
  endActivity(): Promise<void>;
  offerQuickActions(): Promise<void>;
  /**
   * Reports each link that reaches the running app, and each quick action as its link, including
   * one that launched the app. Returns the function that stops listening.
   */
  onLink(listener: (url: string) => void): () => void;
  /** Opens a new shortcut in Apple's Shortcuts app. */
  openShortcuts(): Promise<void>;
}
