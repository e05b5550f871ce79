import LegalTextScreen from '../screens/auth/LegalTextScreen';
import SignInScreen from '../screens/auth/SignInScreen';
import SignUpScreen from '../screens/auth/SignUpScreen';
import VerifyEmailScreen from '../screens/auth/VerifyEmailScreen';
import WelcomeScreen from '../screens/auth/WelcomeScreen';
import ScreenStack from './ScreenStack';

const ROUTES = {
  Welcome: WelcomeScreen,
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  VerifyEmail: VerifyEmailScreen,
  LegalText: LegalTextScreen,
};

const AuthNavigator = () => <ScreenStack routes={ROUTES} />;

export default AuthNavigator;
