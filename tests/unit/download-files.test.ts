import { readFile } from 'node:fs/promises';
import { test } from 'vitest';
import { checkClause, FILES_CONTRACT } from '@/tests/support/downloads/files-contract';
import { phone } from '@/tests/support/downloads/native-file-system';
import { openEpisodeFiles } from '@/tests/support/downloads/phone-files';
import { scratchDir } from '@/tests/support/scratch';

test.each(Object.keys(FILES_CONTRACT))("the phone's files: %s", (name) => {
  phone.documents = scratchDir();
  return checkClause(name, { open: openEpisodeFiles, readUri: (uri) => readFile(new URL(uri)) });
});
