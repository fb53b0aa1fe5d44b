import { alertEndpoints, type EpisodeAlert } from '@/types/alerts';
import { catalogueEndpoints, type TitleDetail, type TitleFields } from '@/types/catalogue';
import type { Paged } from '@/types/common';
import { scheduleEndpoints } from '@/types/schedule';
import type { ReleaseEdit, ScheduleItem, ScheduleWeek, WeekQuery } from '@/types/schedule';
import { callApi } from './api';
import { absoluteUrl } from './session';

export function fetchWeek(query: WeekQuery): Promise<ScheduleWeek> {
  return callApi(scheduleEndpoints.week, { query });
}

export async function fetchUpcoming(titleId?: string): Promise<ScheduleItem[]> {
  return (await callApi(scheduleEndpoints.upcoming, { query: { titleId } })).items;
}

export function saveReleaseEdit(id: string, body: ReleaseEdit): Promise<void> {
  return callApi(scheduleEndpoints.editRelease, { params: { id }, body });
}

export function saveTitleEdit(id: string, body: TitleFields): Promise<TitleDetail> {
  return callApi(catalogueEndpoints.edit, { params: { id }, body });
}

export async function fetchCalendarUrl(): Promise<string> {
  return absoluteUrl((await callApi(scheduleEndpoints.calendarLink, {})).path);
}

export function revokeCalendarUrl(): Promise<void> {
  return callApi(scheduleEndpoints.revokeCalendar, {});
}

export function fetchAlerts(cursor: string | undefined): Promise<Paged<EpisodeAlert>> {
  return callApi(alertEndpoints.list, { query: { cursor } });
}

export function registerAlertDevice(body: { token: string; platform: string }): Promise<void> {
  return callApi(alertEndpoints.registerDevice, { body });
}

export async function collectAlerts(shown: string[]): Promise<EpisodeAlert[]> {
  return (await callApi(alertEndpoints.collect, { body: { shown } })).items;
}
