import type { JSX } from 'hono/jsx/jsx-runtime';

import { VARIANT_SIZES_PX } from '../../modules/photos/images.ts';
import { formatPhotoUrl } from '../../modules/photos/keys.ts';
import type { StoryPhoto } from '../../modules/stories/schemas.ts';

export type PagePhoto = Pick<StoryPhoto, 'id' | 'width' | 'height' | 'alignment'>;

const VARIANTS = ['thumbnail', 'medium', 'display'] as const;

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
  return VARIANTS.map((variant) => {
    const variantWidth = Math.ceil((VARIANT_SIZES_PX[variant] * width) / Math.max(width, height));
    return `${formatPhotoUrl(id, variant)} ${variantWidth}w`;
  }).join(', ');
}

/** A photo that is wider than its box shows larger than the box, since its sides are cropped. */
function formatSizes({ width, height }: PagePhoto, box: PhotoBox): string {
  const zoom = Math.max(1, width / height / box.aspectRatio);
  const desktopWidthPx = Math.round(box.desktopWidthPx * zoom);
  const phoneWidthVw = Math.round(box.phoneWidthVw * zoom);
  // A 3x screen gets the file for 2x, which looks the same at under half the bytes.
  const denseWidthVw = Math.round((phoneWidthVw * 2) / 3);
  return `(min-width: 600px) ${desktopWidthPx}px, (min-resolution: 2.5x) ${denseWidthVw}vw, ${phoneWidthVw}vw`;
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
