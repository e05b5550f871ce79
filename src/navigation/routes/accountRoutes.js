import AccountScreen from '../../screens/common/account/AccountScreen';

const commonRoutes = { Account: AccountScreen };

export const accountRoutes = { patient: commonRoutes, staff: commonRoutes };
