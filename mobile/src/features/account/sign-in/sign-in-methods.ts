import { type SignInMethods, signInMethodsSchema } from '@journal/core';
import { type UseQueryResult, useQuery } from '@tanstack/react-query';
import { createClient } from '@/api/client';
import { isOnline } from '@/api/online';

export function fetchSignInMethods(serverUrl: string): Promise<SignInMethods> {
  const call = createClient({ isOnline }, serverUrl);
  return call({ method: 'GET', path: '/auth/methods', reply: signInMethodsSchema });
}

export function useSignInMethods(serverUrl: string): UseQueryResult<SignInMethods> {
  return useQuery({
    queryKey: ['sign-in-methods', serverUrl],
    queryFn: () => fetchSignInMethods(serverUrl),
    meta: { persist: false },
  });
}
