export const RADIANS_PER_DEGREE = Math.PI / 180;

export const BYTES_PER_MEGABYTE = 1_000_000;

export const MONTHS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];

/** Completes an `MM-DD` to a date, which then exists for 29 February too. */
export const LEAP_YEAR = 2000;
