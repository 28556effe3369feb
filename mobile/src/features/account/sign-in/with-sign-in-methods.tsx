import type { SignInMethods } from '@journal/core';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { wordApiError } from '@/api/error-words';
import { Banner, Loading } from '@/components';
import { useSignInMethods } from './sign-in-methods';

interface WithSignInMethodsProps {
  serverUrl: string;
  children: (methods: SignInMethods) => ReactNode;
}

/** Waits for the server to say what it offers, or shows why it has not. */
export function WithSignInMethods({ serverUrl, children }: WithSignInMethodsProps) {
  const { t } = useLingui();
  const { data: methods, error, refetch } = useSignInMethods(serverUrl);
  if (methods) return children(methods);
  if (!error) return <Loading label={t`Connecting`} />;
  return (
    <Banner
      kind="error"
      message={wordApiError(error)}
      action={{ label: t`Try again`, onPress: () => refetch() }}
    />
  );
}
