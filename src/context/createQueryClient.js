import { QueryClient } from '@tanstack/react-query';

// The default network mode pauses queries and mutations offline, where SQLite still works.
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      // Mutation variables can hold a password, so they are not cached.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
