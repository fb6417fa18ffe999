import { z } from 'zod';

import type { Unsubscribe } from './subscription';

export const NOTIFICATION_KINDS = [
  'alert',
  'jobEnd',
  'attention',
  'transfer',
  'connectionLoss',
] as const;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

/** For the switches in Settings and for Android's channels. */
export const NOTIFICATION_LABELS: Record<NotificationKind, string> = {
  alert: 'Alerts',
  jobEnd: 'Ended jobs',
  attention: 'Terminal needs attention',
  transfer: 'Finished transfers',
  connectionLoss: 'Lost connections',
};

/** What a tap opens. The system stores it, so it can outlive the app's process. */
export const notificationTargetSchema = z.object({
  kind: z.enum(NOTIFICATION_KINDS),
  profileId: z.string(),
  /** The id of the job or the pane. */
  subjectId: z.string().optional(),
});
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export interface LocalNotification {
  title: string;
  body: string;
  target: NotificationTarget;
}

export interface LocalNotifications {
  hasPermission(): Promise<boolean>;
  /** Shows the system's dialog if it may still be shown. Never rejects. */
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Never rejects: the app works without notifications. */
  postNotification(notification: LocalNotification): Promise<void>;
  /** Also reports the tap that launched the app. */
  onTap(listener: (target: NotificationTarget) => void): Unsubscribe;
}
