import ForgotPasswordScreen from '../screens/auth/ForgotPasswordScreen';
import LegalTextScreen from '../screens/auth/LegalTextScreen';
import ResetCodeScreen from '../screens/auth/ResetCodeScreen';
import ResetCompleteScreen from '../screens/auth/ResetCompleteScreen';
import ResetPasswordScreen from '../screens/auth/ResetPasswordScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import SignUpScreen from '../screens/auth/SignUpScreen';
import VerifyEmailScreen from '../screens/auth/VerifyEmailScreen';
import WelcomeScreen from '../screens/auth/WelcomeScreen';
import ScreenStack from './ScreenStack';

export const SIGNED_OUT_ROUTES = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  VerifyEmail: VerifyEmailScreen,
  ForgotPassword: ForgotPasswordScreen,
  ResetCode: ResetCodeScreen,
  ResetPassword: ResetPasswordScreen,
  ResetComplete: ResetCompleteScreen,
  LegalText: LegalTextScreen,
};

const AuthNavigator = () => <ScreenStack routes={SIGNED_OUT_ROUTES} />;

export default AuthNavigator;
