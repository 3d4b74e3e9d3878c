import type { EditablePlace, PlaceInput } from '@lookabout/domain';
import { HttpStatusCode } from 'axios';
import { useRef, useState } from 'react';
import { useNavigate } from 'react-router';
import { getEditorPath } from '@/features/places';
import { useApiForm, type ApiForm } from '@/hooks/use-api-form';
import { hasStatus } from '@/services/api-client';
import { showSuccess } from '@/services/toasts';
import type { PlaceVersions } from '../services/place-differences';
import { NEW_PLACE_VALUES, placeFormSchema } from '../services/place-form-schema';
import { createPlace, fetchPlace, updatePlace } from '../services/place.api';
import type { PlaceFormValues } from '../types';

interface EditConflict {
  versions: PlaceVersions;
  remotePlace: EditablePlace;
}

interface PlaceForm extends ApiForm<PlaceFormValues> {
  /** Set after a save that was refused because of a newer edit. */
  conflict: EditConflict | null;
  /** Saves `mergedFields` over the newer edit. */
  resolveConflict: (remotePlace: EditablePlace, mergedFields: PlaceInput) => void;
  dismissConflict: () => void;
}

/** A null `place` is created by the first save. */
export function usePlaceForm(place: EditablePlace | null): PlaceForm {
  const navigate = useNavigate();
  // The version that the form's values derive from. `place` is refetched, and may be newer.
  const basePlaceRef = useRef(place);
  const [conflict, setConflict] = useState<EditConflict | null>(null);

  const saveFields = async (fields: PlaceInput): Promise<EditablePlace> => {
    const basePlace = basePlaceRef.current;
    if (!basePlace) return createPlace(fields);
    try {
      return await updatePlace(basePlace, fields);
    } catch (error) {
      if (hasStatus(error, HttpStatusCode.Conflict)) {
        const remotePlace = await fetchPlace(basePlace.id);
        setConflict({
          remotePlace,
          versions: { base: basePlace.fields, local: fields, remote: remotePlace.fields },
        });
      }
      throw error;
    }
  };

  const apiForm = useApiForm<PlaceFormValues, PlaceInput, EditablePlace>({
    schema: placeFormSchema,
    initialValues: place?.fields ?? NEW_PLACE_VALUES,
    saveInput: saveFields,
    onSaved: (savedPlace) => {
      basePlaceRef.current = savedPlace;
      showSuccess(
        savedPlace.deleted ? 'Saved. The place is still deleted.' : 'Saved and published.',
      );
      if (!place) void navigate(getEditorPath(savedPlace.id), { replace: true });
    },
  });

  const dismissConflict = (): void => setConflict(null);
  const resolveConflict = (remotePlace: EditablePlace, mergedFields: PlaceInput): void => {
    basePlaceRef.current = remotePlace;
    dismissConflict();
    apiForm.form.setValues(mergedFields);
    apiForm.submitForm();
  };
  return { ...apiForm, conflict, resolveConflict, dismissConflict };
}
