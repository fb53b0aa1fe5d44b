import { recommend } from '@/rules/recommendations';
import { searchKey } from '@/rules/search-text';
import { pageOfTitles, TITLES_PER_PAGE } from '@/server/catalogue/browse';
import { currentIndex } from '@/server/catalogue/current-index';
import type { ServerContext } from '@/server/context';
import type { Feature } from '@/server/feature';
import { recommendationsEndpoint } from '@/types/recommendations';
import { genreGroupsOf } from './genre-groups';
import { tasteOf } from './taste';

async function recommendedIds(context: ServerContext, userId: string, limit: number): Promise<string[]> {
  const [index, taste, library] = await Promise.all([
    currentIndex(context),
    tasteOf(context, userId),
    context.db.selectFrom('libraryEntries').select('titleId').where('userId', '=', userId).execute(),
  ]);
  const tasteByKey = new Map([...taste].map(([genre, weight]) => [searchKey(genre), weight]));
  return recommend(tasteByKey, genreGroupsOf(index), new Set(library.map((entry) => entry.titleId)), limit);
}

export const recommendationsFeature: Feature = {
  warmUp: async (context) => genreGroupsOf(await currentIndex(context)),
  routes(router, context) {
    router.handle(recommendationsEndpoint, async ({ caller, query: { cursor } }) => {
      // Nearly every request is for the first page, which need not list the whole catalogue.
      const limit = cursor === undefined ? TITLES_PER_PAGE + 1 : Infinity;
      return pageOfTitles(context, await recommendedIds(context, caller.id, limit), cursor);
    });
  },
};
