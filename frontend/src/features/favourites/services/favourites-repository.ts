import type { Adapters } from '@/adapters';
import type { SqlConnection } from '@/adapters/sqlite';
import { runTransaction } from '@/services/database/transaction';
import { useFavouritesStore } from '../store';
import type { Favourite, Note } from '../types';

type StorageAdapters = Pick<Adapters, 'clock' | 'crypto' | 'sqlite'>;

async function selectFavourites(sqlite: SqlConnection): Promise<Favourite[]> {
  const favourites = await sqlite.getAllAsync<Omit<Favourite, 'note'>>(
    'SELECT id, place_id AS placeId, created_at AS createdAt FROM favourites ORDER BY created_at, rowid',
    [],
  );
  const notes = await sqlite.getAllAsync<Note>(
    'SELECT id, place_id AS placeId, text, created_at AS createdAt, updated_at AS updatedAt FROM notes',
    [],
  );
  const notesByPlaceId = new Map(notes.map((note) => [note.placeId, note]));
  return favourites.map((favourite) => ({
    ...favourite,
    note: notesByPlaceId.get(favourite.placeId) ?? null,
  }));
}

export async function loadFavourites(sqlite: SqlConnection): Promise<void> {
  useFavouritesStore.setState({
    favourites: await runTransaction(sqlite, () => selectFavourites(sqlite)),
  });
}

/** The store changes only after `write` has committed, so a failed save never looks saved. */
async function writeFavourites(
  sqlite: SqlConnection,
  write: () => Promise<unknown>,
): Promise<void> {
  await runTransaction(sqlite, write);
  await loadFavourites(sqlite);
}

function getTimestamp({ clock }: StorageAdapters): string {
  return new Date(clock.getTimeMs()).toISOString();
}

function insertFavourite(
  { crypto, sqlite }: StorageAdapters,
  placeId: string,
  createdAt: string,
): Promise<unknown> {
  return sqlite.runAsync(
    'INSERT INTO favourites (id, place_id, created_at) VALUES (?, ?, ?) ON CONFLICT (place_id) DO NOTHING',
    [crypto.createUuid(), placeId, createdAt],
  );
}

/** Undo passes the earlier `createdAt`, which restores the favourite's position in the list. */
export function addFavourite(
  adapters: StorageAdapters,
  placeId: string,
  createdAt = getTimestamp(adapters),
): Promise<void> {
  return writeFavourites(adapters.sqlite, () => insertFavourite(adapters, placeId, createdAt));
}

function deleteNoteRow(sqlite: SqlConnection, placeId: string): Promise<unknown> {
  return sqlite.runAsync('DELETE FROM notes WHERE place_id = ?', [placeId]);
}

/** Also deletes the place's note. */
export function removeFavourite({ sqlite }: StorageAdapters, placeId: string): Promise<void> {
  return writeFavourites(sqlite, async () => {
    await deleteNoteRow(sqlite, placeId);
    await sqlite.runAsync('DELETE FROM favourites WHERE place_id = ?', [placeId]);
  });
}

/** Also makes the place a favourite, because Favourites is where notes are found. */
export function saveNote(adapters: StorageAdapters, placeId: string, text: string): Promise<void> {
  const { crypto, sqlite } = adapters;
  const timestamp = getTimestamp(adapters);
  return writeFavourites(sqlite, async () => {
    await insertFavourite(adapters, placeId, timestamp);
    await sqlite.runAsync(
      `INSERT INTO notes (id, place_id, text, created_at, updated_at) VALUES (?, ?, ?, ?, ?)
       ON CONFLICT (place_id) DO UPDATE SET text = excluded.text, updated_at = excluded.updated_at`,
      [crypto.createUuid(), placeId, text, timestamp, timestamp],
    );
  });
}

export function deleteNote({ sqlite }: StorageAdapters, placeId: string): Promise<void> {
  return writeFavourites(sqlite, () => deleteNoteRow(sqlite, placeId));
}
