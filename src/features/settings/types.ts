export interface License {
  /** The packages that have this text. */
  names: string[];
  text: string;
}
