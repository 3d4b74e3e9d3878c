export { TripView } from './components/TripView';
