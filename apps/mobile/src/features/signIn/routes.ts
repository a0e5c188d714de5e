import { CodeScreen } from './CodeScreen';
import { EmailScreen } from './EmailScreen';
import { WelcomeScreen } from './WelcomeScreen';

export const signInRoutes = {
  Welcome: WelcomeScreen,
  SignInEmail: EmailScreen,
  SignInCode: CodeScreen,
};
