import { libraryEndpoints, type LibraryChoice, type LibraryEntry } from '@/types/library';
import { callApi } from './api';

export async function fetchLibrary(): Promise<LibraryEntry[]> {
  return (await callApi(libraryEndpoints.list, {})).items;
}

export function saveLibraryEntry(titleId: string, body: LibraryChoice): Promise<LibraryEntry> {
  return callApi(libraryEndpoints.put, { params: { titleId }, body });
}

export function removeLibraryEntry(titleId: string): Promise<void> {
  return callApi(libraryEndpoints.remove, { params: { titleId } });
}
