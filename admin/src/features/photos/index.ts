export { PhotoManager } from './components/PhotoManager';
