export { noteSchema } from './schema';
export * from './services/drafts';
export { insertVisit, requireLiveTree } from './services/insertVisit';
export { listTimelineVisits, type TimelineVisit } from './services/timeline';
export { listVisitCovers, type VisitCover } from './services/visitCovers';
export { deleteVisit, deleteVisitPhoto, moveVisit, updateVisit } from './services/visitMutations';
export { countVisitsByOtherAuthors, listVisitDays } from './services/visitStatistics';
export { groupPhotosByDay, type VisitPhotos } from './utils/groupPhotosByDay';
export { buildGrowthRings } from './utils/growthRings';
