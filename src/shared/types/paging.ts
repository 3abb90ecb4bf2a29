export interface PageRange {
  limit: number;
  offset: number;
}
