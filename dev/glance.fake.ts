import type { ActivityContent, GlanceService, WidgetContent } from '@/types/glance';

interface Surfaces {
  widget: WidgetContent | null;
  /** As on a phone, each start adds one, and they outlive the app. */
  activities: ActivityContent[];
  areActivitiesOn: boolean;
}

/** A Lock Screen and Home Screen that keep what they were last sent. */
export class FakeGlance implements GlanceService {
  surfaces: Surfaces = { widget: null, activities: [], areActivitiesOn: true };
  hasQuickActions = false;
  hasShortcutsApp = true;
  shortcutsOpenedCount = 0;
  /** The link of the quick action that launches the app. */
  launchAction: string | null = null;

  private linkListener: ((url: string) => void) | null = null;
  private readonly changeListeners = new Set<() => void>();

  updateWidgets = (widget: WidgetContent): void => this.change({ widget });

  hasActivity = (): boolean => this.surfaces.activities.length > 0;

  startActivity = (content: ActivityContent): void => {
    if (!this.surfaces.areActivitiesOn) throw new Error('Live Activities are turned off.');
    this.change({ activities: [...this.surfaces.activities, content] });
  };

  updateActivity = async (content: ActivityContent): Promise<void> =>
    this.change({ activities: this.surfaces.activities.map(() => content) });

  endActivity = async (): Promise<void> => this.change({ activities: [] });

  offerQuickActions = async (): Promise<void> => void (this.hasQuickActions = true);

  onLink = (listener: (url: string) => void): (() => void) => {
    if (this.launchAction) listener(this.launchAction);
    this.launchAction = null;
    this.linkListener = listener;
    return () => void (this.linkListener = null);
  };

  openShortcuts = async (): Promise<void> => {
    if (!this.hasShortcutsApp) throw new Error('No app opens that link.');
    this.shortcutsOpenedCount++;
  };

  openLink(url: string): void {
    this.linkListener?.(url);
  }

  swipeActivityAway(): void {
    this.change({ activities: [] });
  }

  setActivitiesOn(areActivitiesOn: boolean): void {
    this.change({ areActivitiesOn, activities: [] });
  }

  onChange = (listener: () => void): (() => void) => {
    this.changeListeners.add(listener);
    return () => void this.changeListeners.delete(listener);
  };

  private change(parts: Partial<Surfaces>): void {
    this.surfaces = { ...this.surfaces, ...parts };
    this.changeListeners.forEach((listener) => listener());
  }
}
