import type { ActivityContent, Glance, GlanceService, WidgetContent } from '@/types/glance';

/** iOS ends a Live Activity after eight hours. */
const ACTIVITY_LIFE_MS = 8 * 60 * 60 * 1000;

/** Tells the system what has changed since it was last told, and nothing else. */
export class GlanceSender {
  private sentWidget = '';
  private sentActivity = '';
  /** When this round's activity was started, or found running. Null while it has had none. */
  private activitySinceMs: number | null = null;
  private sending: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly service: GlanceService,
    private readonly now: () => Date,
  ) {}

  /**
   * Each waits for the one before, so that a new round never adopts an activity that is ending.
   * A refusal doesn't concern the round: it is logged, and asked again with the next change.
   */
  send({ widget, activity }: Glance): Promise<unknown> {
    this.sending = this.sending.then(() =>
      Promise.all([
        this.showWidget(widget).catch(console.warn),
        this.showActivity(activity).catch(console.warn),
      ]),
    );
    return this.sending;
  }

  private async showWidget(content: WidgetContent): Promise<void> {
    const json = JSON.stringify(content);
    if (json === this.sentWidget) return;
    this.service.updateWidgets(content);
    this.sentWidget = json;
  }

  private async showActivity(content: ActivityContent | null): Promise<void> {
    if (!content) return this.endActivity();
    const json = JSON.stringify(content);
    if (json === this.sentActivity) return;
    if (this.service.hasActivity()) {
      this.activitySinceMs ??= this.now().getTime();
      await this.service.updateActivity(content);
    } else if (!this.wasSwipedAway()) {
      this.service.startActivity(content);
      this.activitySinceMs = this.now().getTime();
    }
    this.sentActivity = json;
  }

  private async endActivity(): Promise<void> {
    this.sentActivity = '';
    this.activitySinceMs = null;
    if (this.service.hasActivity()) await this.service.endActivity();
  }

  /** The system doesn't say why an activity has gone. One that goes early is the golfer's doing. */
  private wasSwipedAway(): boolean {
    if (this.activitySinceMs === null) return false;
    return this.now().getTime() - this.activitySinceMs < ACTIVITY_LIFE_MS;
  }
}
