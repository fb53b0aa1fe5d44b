import { listOf, pageQuery } from './common';
import { endpoint } from './endpoint';
import { titleSummarySchema } from './titles';

export const recommendationsEndpoint = endpoint({
  method: 'GET',
  path: '/recommendations',
  summary: 'Titles outside the library that suit the user’s own taste, best first',
  query: pageQuery,
  response: listOf(titleSummarySchema),
});
