import type { TextSegment } from './searchTypes';

export function joinSegments(segments: readonly TextSegment[]): string {
  return segments.map(segment => segment.text).join('');
}
