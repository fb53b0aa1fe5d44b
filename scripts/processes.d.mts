import type { ChildProcess } from 'node:child_process';

export function freePort(): Promise<number>;
export function waitForOutput(child: ChildProcess, pattern: RegExp): Promise<RegExpExecArray>;
export function findProgram(...names: string[]): string | undefined;
export function findChromium(): string | undefined;
