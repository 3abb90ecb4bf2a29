export { paintTreePhoto, type TreePhotoOptions } from './paintTreePhoto';
export { TREE_SPECIES, type TreeSpecies } from './species';
