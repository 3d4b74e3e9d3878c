import { create } from 'zustand';
import type { Content } from './types';

/** The content of SQLite, held in memory so that no keystroke or frame needs a query. */
export const useContent = create<Content>()(() => ({ town: null, categories: [], places: [] }));

export const useImageCache = create<{ localPaths: Set<string>; byteSize: number }>()(() => ({
  localPaths: new Set(),
  byteSize: 0,
}));
