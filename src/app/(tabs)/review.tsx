export { YearReviewScreen as default } from '@/features/year-review';
