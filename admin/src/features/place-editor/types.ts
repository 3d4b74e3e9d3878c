import type { PlaceInput } from '@lookabout/domain';
import type { UseFormReturnType } from '@mantine/form';

/** `PlaceInput` before validation. A coordinate is text once it has been typed. */
export interface PlaceFormValues extends Omit<PlaceInput, 'categoryId' | 'lat' | 'lon'> {
  categoryId: string | null;
  lat: number | string;
  lon: number | string;
}

export interface PlaceFormProps {
  form: UseFormReturnType<PlaceFormValues>;
}
