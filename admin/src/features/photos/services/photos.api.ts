import type { FormEdit, PhotoTexts } from '@lookabout/domain';
import { apiClient, uploadFile } from '@/services/api-client';

export function uploadPhoto(placeId: string, file: File): Promise<void> {
  return uploadFile(`/places/${encodeURIComponent(placeId)}/photos`, file);
}

export async function savePhotoOrder(placeId: string, photoIds: string[]): Promise<void> {
  await apiClient.put(`/places/${encodeURIComponent(placeId)}/photo-order`, { photoIds });
}

export async function savePhotoTexts(photoId: string, edit: FormEdit<PhotoTexts>): Promise<void> {
  await apiClient.put(`/photos/${photoId}`, edit);
}

export async function deletePhoto(photoId: string): Promise<void> {
  await apiClient.delete(`/photos/${photoId}`);
}
