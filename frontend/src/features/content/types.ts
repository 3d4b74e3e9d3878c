import type { Category, Place, PlaceImage, Schedule, Town } from '@lookabout/domain';
import type { RemoteFile } from '@/adapters/file-store';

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

export interface ImageFile extends RemoteFile {
  /** Where the file is stored once it is cached. */
  localPath: string;
}
