export { TimelapseScreen as default } from '@/features/timelapse';
