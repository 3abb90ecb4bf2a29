export { MoveVisitScreen as default } from '@/features/trees';
