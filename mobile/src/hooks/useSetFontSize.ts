import { useRuntime } from './useRuntime';

/** Returns a function that saves the terminal's font size, and shows a failure to do so. */
export function useSetFontSize(): (requestedSize: number) => void {
  const { settings, notices } = useRuntime();
  return (requestedSize) => void settings.setFontSize(requestedSize).catch(notices.showError);
}
