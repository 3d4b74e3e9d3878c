export interface Note {
  id: string;
  placeId: string;
  text: string;
  createdAt: string;
  updatedAt: string;
}

export interface Favourite {
  id: string;
  placeId: string;
  createdAt: string;
  note: Note | null;
}
