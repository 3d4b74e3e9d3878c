export { FavouriteButton } from './components/FavouriteButton';
export { FavouriteList } from './components/FavouriteList';
export { NoteForm } from './components/NoteForm';
export { NoteSection } from './components/NoteSection';
export { ShareFavouritesButton } from './components/ShareFavouritesButton';
export { useSavedPlaces } from './hooks/use-saved-places';
export { loadFavourites } from './services/favourites-repository';
export { useFavourite } from './store';
