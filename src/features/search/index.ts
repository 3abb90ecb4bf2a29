export { SearchButton } from './components/SearchButton';
export { SearchScreen } from './screens/SearchScreen';
