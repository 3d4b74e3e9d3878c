import type { Category, Place, PlaceImage, Schedule, Town } from '@lookabout/domain';

/** A place with its hours, and its images in gallery order. */
export interface StoredPlace extends Omit<Place, 'imageIds' | 'updatedAt' | 'deleted'>, Schedule {
  images: PlaceImage[];
}

export interface Content {
  town: Town | null;
  categories: Category[];
  places: StoredPlace[];
}

export type ImageVariant = 'thumbnail' | 'display';
