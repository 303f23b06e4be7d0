export interface TrayNotice {
  id: string;
  title: string;
  body: string;
  buttons: string[];
  at: number;
}

/** The system's notifications, which outlive the app. */
export class Tray {
  readonly categories = new Map<string, string[]>();
  readonly scheduled = new Map<string, TrayNotice>();
  readonly shown = new Map<string, TrayNotice>();
  /** All that were ever shown. */
  readonly history: TrayNotice[] = [];
  /** A tap that came while no JavaScript was listening. */
  lastTap: unknown = null;

  schedule(notice: TrayNotice): void {
    this.scheduled.set(notice.id, notice);
  }

  showDue(clock: number): void {
    for (const notice of this.scheduled.values()) {
      if (notice.at > clock) continue;
      this.scheduled.delete(notice.id);
      this.shown.set(notice.id, notice);
      this.history.push(notice);
    }
  }
}
