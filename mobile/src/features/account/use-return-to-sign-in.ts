import { router } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useAccount } from '@/api/current-account';

/** Opens Sign-in, over whatever is showing, at the moment that the server stops taking the token. */
export function useReturnToSignIn(): void {
  const isExpired = useAccount()?.expired ?? false;
  const wasExpired = useRef(isExpired);
  useEffect(() => {
    if (isExpired && !wasExpired.current) router.navigate('/sign-in');
    wasExpired.current = isExpired;
  }, [isExpired]);
}
