import { expect, test } from 'vitest';
import { trimCache } from '../src/api/trim-cache';

function trimQueries(queries) {
  return trimCache({ clientState: { queries, mutations: [] } }).clientState.queries;
}

function createQuery(endpointName, dataUpdatedAt, data = {}) {
  return { queryKey: [endpointName], state: { dataUpdatedAt, data } };
}

test('many threads push out the oldest threads, and not the mailbox', () => {
  const threads = Array.from({ length: 100 }, (_, index) => createQuery('readThread', index + 1));
  const mailbox = createQuery('listMailbox', 0);

  expect(trimQueries([mailbox, ...threads])).toEqual([...threads.slice(60).reverse(), mailbox]);
});

test('a long list keeps its first three pages', () => {
  const pages = [1, 2, 3, 4, 5];

  const [query] = trimQueries([createQuery('listPosts', 1, { pages, pageParams: pages })]);

  expect(query.state.data).toEqual({ pages: [1, 2, 3], pageParams: [1, 2, 3] });
});
