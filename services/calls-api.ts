import { callEndpoints, type IceServer } from '@/types/calls';
import { callApi } from './api';

export async function fetchIceServers(): Promise<IceServer[]> {
  return (await callApi(callEndpoints.iceServers, {})).iceServers;
}
