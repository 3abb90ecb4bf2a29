import type { SpeciesSource, SpeciesSuggestion } from '@/lib/platform';

import { deviceStore } from '../device/deviceStore';

/** The taxon ids are made up. */
const SPECIES: SpeciesSuggestion[] = [
  { taxonId: 1, commonName: 'English oak', scientificName: 'Quercus robur' },
  { taxonId: 2, commonName: 'Bur oak', scientificName: 'Quercus macrocarpa' },
  { taxonId: 3, commonName: 'Holm oak', scientificName: 'Quercus ilex' },
  { taxonId: 4, commonName: 'Wild cherry', scientificName: 'Prunus avium' },
  { taxonId: 5, commonName: 'Sugar maple', scientificName: 'Acer saccharum' },
  { taxonId: 6, commonName: 'Field maple', scientificName: 'Acer campestre' },
  { taxonId: 7, commonName: 'European beech', scientificName: 'Fagus sylvatica' },
  { taxonId: 8, commonName: 'Silver birch', scientificName: 'Betula pendula' },
  { taxonId: 9, commonName: 'Scots pine', scientificName: 'Pinus sylvestris' },
  { taxonId: 10, commonName: 'Weeping willow', scientificName: 'Salix babylonica' },
  { taxonId: 11, commonName: 'Ginkgo', scientificName: 'Ginkgo biloba' },
  { taxonId: 12, commonName: null, scientificName: 'Sorbus bristoliensis' },
];

export const fakeSpeciesSource: SpeciesSource = {
  async suggest(query) {
    if (deviceStore.getState().network === 'offline') {
      return [];
    }
    const term = query.trim().toLowerCase();
    return SPECIES.filter(({ commonName, scientificName }) =>
      [commonName, scientificName].some((name) => name?.toLowerCase().includes(term)),
    );
  },
};
