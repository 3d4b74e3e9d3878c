export interface FilterSelection {
  /** Empty for all categories. */
  categoryIds: string[];
  isOpenNowOnly: boolean;
  isBusinessOnly: boolean;
}
