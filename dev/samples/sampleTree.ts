import type { NewTree } from '@/features/trees/core';

import { SAMPLE_PHOTO_PATH } from '../constants';

export interface SampleVisit {
  /** `YYYY-MM-DD`. */
  date: string;
  note?: string;
  /** Defaults to `SAMPLE_HEADING_DEG`. `null` is a photo without a direction. */
  headingDeg?: number | null;
}

export interface SampleTree extends NewTree {
  /** Oldest first. */
  visits: [SampleVisit, ...SampleVisit[]];
}

export interface SamplePhotoRequest {
  name: string;
  species: string;
  lat: number;
  lng: number;
  firstDate: string;
  date: string;
}

export const SAMPLE_TIME_OF_DAY = '11:20:00';

export function getSamplePhotoRequest(tree: SampleTree, visit: SampleVisit): SamplePhotoRequest {
  const { name, lat, lng } = tree;
  const firstDate = tree.visits[0].date;
  return { name, species: tree.species ?? '', lat, lng, firstDate, date: visit.date };
}

export function getSamplePhotoUrl(tree: SampleTree, visit: SampleVisit): string {
  const request = JSON.stringify(getSamplePhotoRequest(tree, visit));
  return `${SAMPLE_PHOTO_PATH}?${new URLSearchParams({ request })}`;
}

export function getNameSeed(name: string): number {
  return Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
}
