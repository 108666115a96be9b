/** Returns the `name` of the raw query segment `name=value`. */
export function getParameterName(segment: string): string {
  return segment.split('=', 1)[0] ?? '';
}
