import axios, { isAxiosError } from 'axios';
import { z } from 'zod';

import type { SpeciesSource } from '@/lib/platform';

const VASCULAR_PLANTS_TAXON_ID = 211194;
const MAX_SUGGESTION_COUNT = 8;
const REQUEST_TIMEOUT_MS = 5_000;

const responseSchema = z.object({
  results: z.array(
    z.object({ id: z.int(), name: z.string(), preferred_common_name: z.string().nullish() }),
  ),
});

/** Suggests species from the iNaturalist API at `baseUrl`, with common names in `locale`. */
export function createSpeciesSource(baseUrl: string, locale: string): SpeciesSource {
  const client = axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });

  return {
    async suggest(query) {
      try {
        const response = await client.get<unknown>('/v1/taxa/autocomplete', {
          params: {
            q: query,
            taxon_id: VASCULAR_PLANTS_TAXON_ID,
            per_page: MAX_SUGGESTION_COUNT,
            locale,
          },
        });
        // A captive portal answers 200 with its own page.
        const taxa = responseSchema.safeParse(response.data).data?.results ?? [];
        return taxa.map((taxon) => ({
          taxonId: taxon.id,
          scientificName: taxon.name,
          commonName: taxon.preferred_common_name ?? null,
        }));
      } catch (error) {
        if (isAxiosError(error)) {
          return [];
        }
        throw error;
      }
    },
  };
}
