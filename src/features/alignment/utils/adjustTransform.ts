import { composeTransforms, type Similarity } from '@/shared/utils/similarity';

const MIN_SCALE = 1 / 3;
const MAX_SCALE = 3;
/** In short edges. The photo's centre stays on the reference, so it cannot be dragged out of view. */
const MAX_TRANSLATION = 0.5;

function clampTranslation(value: number): number {
  'worklet';
  return Math.min(MAX_TRANSLATION, Math.max(-MAX_TRANSLATION, value));
}

/** Applies `change` after `transform`, within the limits of a manual adjustment. */
export function adjustTransform(transform: Similarity, change: Similarity): Similarity {
  'worklet';
  const next = composeTransforms(change, transform);
  if (
    (next.scale < MIN_SCALE && change.scale < 1) ||
    (next.scale > MAX_SCALE && change.scale > 1)
  ) {
    return transform;
  }
  return {
    ...next,
    translateX: clampTranslation(next.translateX),
    translateY: clampTranslation(next.translateY),
  };
}
