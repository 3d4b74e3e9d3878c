export interface SelectionProps {
  selectedIds: string[];
  onSelectionChange: (placeIds: string[]) => void;
}
