import PatientTabs from './PatientTabs';
import { PATIENT_ROUTES } from './routes';
import ScreenStack from './ScreenStack';

const ROUTES = { PatientTabs, ...PATIENT_ROUTES };

const PatientNavigator = () => <ScreenStack routes={ROUTES} />;

export default PatientNavigator;
