import { libraryEndpoints, type LibraryChange, type LibraryEntry } from '@/types/library';
import { callApi } from './api';

export async function fetchLibrary(): Promise<LibraryEntry[]> {
  return (await callApi(libraryEndpoints.list, {})).items;
}

export async function saveLibraryChange(titleId: string, body: LibraryChange): Promise<LibraryEntry | null> {
  return (await callApi(libraryEndpoints.merge, { params: { titleId }, body })).entry;
}
