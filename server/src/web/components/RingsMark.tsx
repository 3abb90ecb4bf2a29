import type { JSX } from 'hono/jsx/jsx-runtime';

/** One uneven ring of radius 100. Turned a little further each time, its copies never cross. */
const RING_PATH =
  'M104 4C99 56 50 93-4 98-62 103-99 56-95-2-91-54-58-105 0-102 52-99 109-54 104 4Z';
const RING_TURN_DEG = 18;

/** Leafback's mark: growth rings. The parent's style sets its size and colour. */
export function RingsMark({ ringCount }: { ringCount: number }): JSX.Element {
  return (
    <svg class="rings" viewBox="-108 -108 216 216" aria-hidden="true">
      {Array.from({ length: ringCount }, (_, index) => (
        <path
          d={RING_PATH}
          transform={`rotate(${index * RING_TURN_DEG}) scale(${((index + 1) / ringCount).toFixed(3)})`}
        />
      ))}
    </svg>
  );
}
