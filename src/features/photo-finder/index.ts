export { PhotoFinder } from './components/photo-finder';
