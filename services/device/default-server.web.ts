import type * as Phone from './default-server';

export const DEFAULT_SERVER_URL: typeof Phone.DEFAULT_SERVER_URL =
  process.env.EXPO_PUBLIC_SERVER_URL ?? location.origin;
export const CAN_CHOOSE_SERVER: typeof Phone.CAN_CHOOSE_SERVER = false;
