export { belongsToTree, isInYear, isLiveVisit, visitMonth } from './services/visitYears';
