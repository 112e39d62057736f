import { poll } from '../sync/pull';
import { queryText, type Route } from './route';

export const syncRoutes: Route[] = [
  {
    method: 'GET',
    path: '/sync',
    summary: 'A page of what has changed',
    query: { since: 'The cursor of the last reply. Leave it out the first time.' },
    handle: (context, request, session) => poll(context, session, queryText(request, 'since') ?? ''),
  },
];
