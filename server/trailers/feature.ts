import type { ServerContext } from '@/server/context';
import type { Feature } from '@/server/feature';
import { findTitle, readOptions, stopSignal, titleOptions } from '@/server/media/commands';
import { RefusalError } from '@/types/refusal';
import { encodeTrailer, setTrailerKey, trailerSourceArgs } from './trailers';

async function addTrailer(context: ServerContext, file: string, given: unknown): Promise<void> {
  const title = await findTitle(context, readOptions(titleOptions, given).title);
  await encodeTrailer(context, title.id, await trailerSourceArgs(file), stopSignal());
  console.log(`${title.name}: the trailer is playable.`);
}

async function removeTrailer(context: ServerContext, given: unknown): Promise<void> {
  const title = await findTitle(context, readOptions(titleOptions, given).title);
  if (!(await setTrailerKey(context, title.id, null)))
    throw new RefusalError('not_found', `${title.name} has no trailer file.`);
  console.log(`${title.name}: the trailer was removed.`);
}

export const trailersFeature: Feature = {
  commands(program, run) {
    program
      .command('add-trailer <file>')
      .description("encode a video as a title's trailer, which then plays in the app")
      .requiredOption('--title <externalId>', "the title's externalId")
      .action((file: string, options: unknown) => run((context) => addTrailer(context, file, options)));
    program
      .command('remove-trailer')
      .description("remove a title's trailer file; an imported link stays")
      .requiredOption('--title <externalId>', "the title's externalId")
      .action((options: unknown) => run((context) => removeTrailer(context, options)));
  },
};
