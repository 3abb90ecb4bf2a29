export const compareStrings = {
  title: 'Compare',
  thenAndNowTitle: 'Then & now',
  sides: { then: 'Then', now: 'Now' },
  sidePicker: 'Which photo to change',
  visitLabel: (date: string): string => `Visit on ${date}`,
  photoLabel: (side: string, date: string): string => `${side}: ${date}`,
  wipeLabel: 'Divider between the two photos',
  wipeValue: (percent: number, thenDate: string, nowDate: string): string =>
    `${percent}% ${thenDate}, ${100 - percent}% ${nowDate}`,
  sameDay: 'The same day',
  apart: (duration: string): string => `${duration} apart`,
  linedUp: 'Lined up',
  liningUp: 'Lining up…',
  notLinedUp: 'Not lined up',
  adjust: 'Line up by hand',
  shareThenAndNow: 'Share then & now',
  shareImage: 'Share image',
  arrangement: 'Layout',
  arrangements: { sideBySide: 'Side by side', stacked: 'Stacked' },
  previewLabel: (thenDate: string, nowDate: string): string =>
    `Preview of the image: ${thenDate} and ${nowDate}`,
  tooFewTitle: 'It takes two visits',
  tooFewMessage: 'Photograph this tree again, or import an older photo, to see how it has changed.',
  revisit: 'Revisit',
  importPhotos: 'Import photos',
  photoNotDownloaded: (date: string): string =>
    `The full photo from ${date} isn’t on this phone yet. Go online, or choose another visit.`,
  photoUnreadable: (date: string): string =>
    `The photo from ${date} can’t be read. Choose another visit.`,
};
