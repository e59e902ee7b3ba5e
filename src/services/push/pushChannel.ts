interface PushContent {
  title: string;
  body: string;
  /** The screen that a tap opens, such as `/slots/<id>`. */
  url: string;
}

export interface ReminderContent extends PushContent {
  id: string;
}

export interface ReceivedPush extends PushContent {
  /** A reminder that this phone scheduled, or a notice that the backend sent. */
  source: 'reminder' | 'backend';
  /** False if it only arrived while the app was in view. */
  tapped: boolean;
}

/** `in_app_only` is for a channel that cannot reach the seller while the app is closed. */
export type PushPermission = 'undecided' | 'granted' | 'denied' | 'in_app_only';

/** How notifications reach this phone. The build setting GERLA_PUSH_CHANNEL names the module behind it. */
export interface PushChannel {
  /** The token under which the backend's sender reaches this phone, or null if there is none. Never prompts. */
  register(): Promise<string | null>;
  /** Also reports the tap that started the app. Returns what ends the listening. */
  onReceive(handler: (push: ReceivedPush) => void): () => void;
  /** `at` is by the phone's clock. Replaces a reminder with the same id. */
  schedule(at: Date, content: ReminderContent): Promise<void>;
  /** Withdraws every other reminder, also those from earlier runs of the app. */
  withdrawAllBut(ids: readonly string[]): Promise<void>;
  /** With `ask`, the system's prompt is shown if the seller has not decided yet. */
  permission(options: { ask: boolean }): Promise<PushPermission>;
}
