export function useOpenSource(): (saveId: string, momentId?: string | null) => void {
  return () => undefined;
}
