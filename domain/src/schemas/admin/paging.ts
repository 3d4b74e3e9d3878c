import { z } from 'zod';

/** Counted from 1. */
export const pageNumberSchema = z.coerce.number().pipe(z.int32().min(1)).catch(1);

export interface ResultPage<Item> {
  items: Item[];
  totalCount: number;
  /** The last page, if the requested one is beyond it. */
  page: number;
  pageCount: number;
}
