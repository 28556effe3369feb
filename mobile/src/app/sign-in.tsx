import { SignInScreen } from '@/features/account/sign-in/sign-in-screen';

export default function SignInRoute() {
  return <SignInScreen />;
}
