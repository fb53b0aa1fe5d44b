import type { Feature } from '@/server/feature';
import { addFolder, type FolderOptions } from './add-folder';

export const folderImportFeature: Feature = {
  commands(program, run) {
    program
      .command('add-folder <dir>')
      .description('add the videos in a folder as episodes, matched to titles by their names')
      .option('--dry-run', 'show the matches and change nothing')
      .option('--encoding <name>', 'of the subtitle files (UTF-8 by default)')
      .action((dir: string, options: Pick<FolderOptions, 'dryRun' | 'encoding'>) => {
        // Stopping the command also stops ffmpeg.
        const stop = new AbortController();
        for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stop.abort());
        return run((context) =>
          addFolder(context, dir, { ...options, signal: stop.signal, print: console.log }),
        );
      });
  },
};
