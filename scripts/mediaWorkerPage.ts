import { buildSync } from 'esbuild';

export const PAGE_PATH = 'src/lib/mediaWorker/page.generated.json';

/** Bundles src/media-worker into a page that loads nothing, and returns the generated file's text. */
export function buildPageFile(): string {
  const { outputFiles } = buildSync({
    entryPoints: ['src/media-worker/main.ts'],
    bundle: true,
    minify: true,
    write: false,
    // The first versions with both WebCodecs and the canvas's `roundRect`.
    target: ['safari16.4', 'chrome99'],
  });
  const script = outputFiles.map(({ text }) => text).join('');
  const html = `<!doctype html><meta charset="utf-8"><script>${script}</script>`;
  return `${JSON.stringify({ html })}\n`;
}
