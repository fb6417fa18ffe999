/** The badge of the Web tab. */
export function useNewPortCount(_profileId: string): number {
  return 0;
}
