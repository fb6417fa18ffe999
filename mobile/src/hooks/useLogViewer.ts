import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';

import { LogSearch } from '../services/logs/LogSearch';
import type { LogReader } from '../services/logs/logTypes';
import { LogWindow } from '../services/logs/LogWindow';
import type { LogPosition } from '../types/logSource';
import { useDeviceStore } from './useStores';

const FOLLOW_INTERVAL_MS = 2000;

export interface LogViewerControls {
  logWindow: LogWindow;
  search: LogSearch;
  /** Reads the log at its first position. */
  openLog(): Promise<void>;
}

function createControls(reader: LogReader, startAt: LogPosition): LogViewerControls {
  const logWindow = new LogWindow(reader);
  const search = new LogSearch(reader, logWindow);
  async function openLog(): Promise<void> {
    await (startAt === 'start' ? logWindow.showOffset(0) : logWindow.showEnd());
    if (startAt === 'lastError') await search.findLastError();
  }
  return { logWindow, search, openLog };
}

/** Opens the log once `isReachable`, and follows it while it is on screen. */
export function useLogViewer(
  reader: LogReader,
  startAt: LogPosition,
  isReachable: boolean,
): LogViewerControls {
  const controls = useMemo(() => createControls(reader, startAt), [reader, startAt]);
  const isForeground = useDeviceStore((state) => state.isForeground);
  const isActive = useIsFocused() && isForeground && isReachable;

  useEffect(() => {
    if (!isActive) return;
    const { logWindow, openLog } = controls;
    const { rows, isLoading } = logWindow.store.getState();
    if (rows === null && !isLoading) void openLog();
    const timer = setInterval(() => void logWindow.readNewOutput(), FOLLOW_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [controls, isActive]);

  return controls;
}
