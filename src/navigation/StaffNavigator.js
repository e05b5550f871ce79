import { STAFF_ROUTES } from './routes';
import ScreenStack from './ScreenStack';
import StaffTabs from './StaffTabs';

const ROUTES = { StaffTabs, ...STAFF_ROUTES };

const StaffNavigator = () => <ScreenStack routes={ROUTES} />;

export default StaffNavigator;
