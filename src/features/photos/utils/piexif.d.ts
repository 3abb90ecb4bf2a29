// The package's `browser` field names a file that it does not ship, so Metro needs the full path.
declare module 'piexif-ts/dist/piexif.js' {
  export * from 'piexif-ts';
}
