export * from './services/drafts';
export { insertVisit } from './services/insertVisit';
export { groupPhotosByDay, type VisitPhotos } from './utils/groupPhotosByDay';
export { listVisitCovers, type VisitCover } from './services/visitCovers';
