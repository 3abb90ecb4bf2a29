export { useVisitYears } from './hooks/useVisitYears';
export { YearReviewScreen } from './screens/YearReviewScreen';
