// These screens are one lazy chunk, because Expo's web export loads at start whatever two chunks share.
export { ResetPasswordScreen } from '@/app/auth/ResetPasswordScreen';
export { SignInScreen } from '@/app/auth/SignInScreen';
export { SignUpScreen } from '@/app/auth/SignUpScreen';
export { VerifyCodeScreen } from '@/app/auth/VerifyCodeScreen';
