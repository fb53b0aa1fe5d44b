import type { Endpoint } from '@/types/endpoint';
import { REFUSAL_STATUS, type Refusal } from '@/types/refusal';
import type { Input } from './case';
import type { Scene } from './scene';

export const nameOf = ({ method, path }: Endpoint): string => `${method} ${path}`;
export const isRoute = (name: string): boolean => name.includes(' /');

/** Unlike `encodeURIComponent`, this takes a lone surrogate. */
const escaped = (value: unknown): string => new URLSearchParams({ '': String(value) }).toString().slice(1);

export function pathOf(pattern: string, { params = {}, query = {} }: Input): string {
  const path = pattern.replace(/:(\w+)|\*/g, (_, key = '*') => escaped(params[key]).replaceAll('%2F', '/'));
  const pairs = Object.entries(query).flatMap(([key, values]) =>
    [values ?? []].flat().map((value) => `${key}=${escaped(value)}`),
  );
  return `${path}?${pairs.join('&')}`;
}

/** Makes the call or sends the event of this name, as the scene's caller. */
export async function send(scene: Scene, name: string, input: Input) {
  if (!isRoute(name)) {
    const answer = await scene
      .emit(scene.client, name, input.body)
      .catch((refusedHandshake: { data: Refusal }) => refusedHandshake.data);
    return { status: answer.ok ? 200 : REFUSAL_STATUS[(answer as Refusal).code], body: answer };
  }
  const [method = '', pattern = ''] = name.split(' ');
  return scene.client.call(method, pathOf(pattern, input), input.body);
}
