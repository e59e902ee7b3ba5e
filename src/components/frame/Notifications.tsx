import { useEffect, useState } from 'react';

import { useIncomingPushes } from '@/hooks/notifications/useIncomingPushes';
import { usePushToken } from '@/hooks/notifications/usePushToken';
import { useReminderOffer } from '@/hooks/notifications/useReminderOffer';
import { useReminders } from '@/hooks/notifications/useReminders';
import { useReportLanguage } from '@/hooks/notifications/useReportLanguage';
import { useReservationToasts } from '@/hooks/notifications/useReservationToasts';
import { useWatchPushPermission } from '@/hooks/notifications/useWatchPushPermission';

/** A module is evaluated on first use, so this keeps the push channel's libraries out of start-up. */
const AFTER_START_UP_MS = 500;

/** Keeps a signed-in seller informed. It draws nothing. */
export function Notifications() {
  const [started, setStarted] = useState(false);
  useReservationToasts();

  useEffect(() => {
    const timer = setTimeout(() => setStarted(true), AFTER_START_UP_MS);
    return () => clearTimeout(timer);
  }, []);

  return started && <AfterStartUp />;
}

function AfterStartUp() {
  useReportLanguage();
  return useWatchPushPermission() && <WithChannel />;
}

function WithChannel() {
  useIncomingPushes();
  usePushToken();
  useReminders();
  useReminderOffer();
  return null;
}
