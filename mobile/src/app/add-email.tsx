export { AddEmailScreen as default } from '@/features/account/sign-in/add-email';
