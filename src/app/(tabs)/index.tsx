export { TreeMapScreen as default } from '@/features/tree-map';
