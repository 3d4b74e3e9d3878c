import { useFocusEffect } from '@react-navigation/native';
import { useLocationStore } from '../store';

function addRequests(count: number): void {
  useLocationStore.setState((state) => ({
    highAccuracyRequestCount: state.highAccuracyRequestCount + count,
  }));
}

function requestHighAccuracy(): () => void {
  addRequests(1);
  return () => addRequests(-1);
}

/** Raises the accuracy of the position, at a cost in battery, while the calling screen has focus. */
export function useHighAccuracyLocation(): void {
  useFocusEffect(requestHighAccuracy);
}
