export { PlaceEditor } from './components/PlaceEditor';
export { usePlace } from './hooks/use-place';
