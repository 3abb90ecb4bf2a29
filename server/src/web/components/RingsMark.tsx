import type { JSX } from 'hono/jsx/jsx-runtime';

/** One uneven ring of radius 100. Turned a little further each time, its copies never cross. */
const RING_PATH =
  'M102 2C100 56 54 97-2 100-58 102-96 54-97-2-98-58-56-103 1-100 55-97 104-54 102 2Z';
const RING_TURN_DEG = 24;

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
