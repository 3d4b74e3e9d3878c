import type { Category, StoredPlace, Town } from '@lookabout/domain';
import type { RemoteFile } from '@/adapters/file-store';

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
