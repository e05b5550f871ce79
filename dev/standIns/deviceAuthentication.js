import BiometricDialog from './BiometricDialog';
import { showSystemDialog } from './systemDialog';

export const deviceAuthentication = {
  isAvailable: async () => true,
  authenticateUser: labels =>
    showSystemDialog(closeDialog => (
      <BiometricDialog labels={labels} onClose={closeDialog} />
    )),
};
