import { useCallback, useDeferredValue, useState } from 'react';
import { Keyboard } from 'react-native';
import { useFilteredPlaces, type PlaceSearchResult } from '@/features/places';

export interface MapSearch extends PlaceSearchResult {
  typedQuery: string;
  /** The text that `places` match. It may lag behind `typedQuery`. */
  query: string;
  /** True from a keystroke until `endTyping`. */
  isTyping: boolean;
  setQuery: (text: string) => void;
  endTyping: () => void;
}

export function useMapSearch(): MapSearch {
  const [typedQuery, setTypedQuery] = useState('');
  const [isTyping, setIsTyping] = useState(false);
  const query = useDeferredValue(typedQuery).trim();
  const result = useFilteredPlaces(query);

  const setQuery = (text: string): void => {
    setTypedQuery(text);
    setIsTyping(true);
  };
  const endTyping = useCallback(() => {
    Keyboard.dismiss();
    setIsTyping(false);
  }, []);

  return { ...result, typedQuery, query, isTyping, setQuery, endTyping };
}
