export interface SpeciesSuggestion {
  taxonId: number;
  scientificName: string;
  commonName: string | null;
}

export interface SpeciesSource {
  /** Returns `[]` when the source cannot be reached. */
  suggest(query: string): Promise<SpeciesSuggestion[]>;
}
