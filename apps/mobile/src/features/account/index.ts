export { SignInPrompt } from './components/SignInPrompt';
export { useMemberAction } from './hooks/useMemberAction';
export { DisplayNameScreen } from './screens/DisplayNameScreen';
export { SignInScreen } from './screens/SignInScreen';
export {
  type AccountService,
  AccountServiceContext,
  createAccountService,
  useAccountService,
} from './services/accountService';
