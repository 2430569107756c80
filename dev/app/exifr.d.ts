// exifr documents its lite build for browsers, but declares types only for its main entry.
declare module 'exifr/dist/lite.umd' {
  export { parse } from 'exifr';
}
