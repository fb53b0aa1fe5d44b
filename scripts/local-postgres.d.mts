export interface LocalPostgres {
  url: string;
  start(): Promise<void>;
  halt(): Promise<void>;
  remove(): Promise<void>;
}

export function postgresProgram(name: string): string;
export function startPostgres(options?: { durable?: boolean }): Promise<LocalPostgres>;
