import type { JSX } from 'hono/jsx/jsx-runtime';

import { formatPhotoUrl } from '../../modules/photos/keys.ts';
import type { StoryPhoto } from '../../modules/stories/schemas.ts';

export type PagePhoto = Pick<StoryPhoto, 'id' | 'width' | 'height' | 'alignment'>;

const VARIANT_LONG_EDGES_PX = [
  ['thumbnail', 512],
  ['display', 2048],
] as const;

/** The box that a photo fills, from which the browser picks a variant. */
export interface PhotoBox {
  desktopWidthPx: number;
  phoneWidthVw: number;
  aspectRatio: number;
}

interface PhotoProps {
  photo: PagePhoto;
  alt: string;
  box: PhotoBox;
  /** For the photo at the top of a page. Every other one loads as it nears the screen. */
  isEager?: boolean;
}

function formatSourceSet({ id, width, height }: PagePhoto): string {
  return VARIANT_LONG_EDGES_PX.map(([variant, longEdgePx]) => {
    const variantWidth = Math.ceil((longEdgePx * width) / Math.max(width, height));
    return `${formatPhotoUrl(id, variant)} ${variantWidth}w`;
  }).join(', ');
}

/** A photo that is wider than its box shows larger than the box, since its sides are cropped. */
function formatSizes({ width, height }: PagePhoto, box: PhotoBox): string {
  const zoom = Math.max(1, width / height / box.aspectRatio);
  const desktopWidthPx = Math.round(box.desktopWidthPx * zoom);
  return `(min-width: 600px) ${desktopWidthPx}px, ${Math.round(box.phoneWidthVw * zoom)}vw`;
}

export function Photo({ photo, alt, box, isEager }: PhotoProps): JSX.Element {
  return (
    <img
      src={formatPhotoUrl(photo.id, 'thumbnail')}
      srcset={formatSourceSet(photo)}
      sizes={formatSizes(photo, box)}
      width={photo.width}
      height={photo.height}
      alt={alt}
      loading={isEager ? 'eager' : 'lazy'}
    />
  );
}
