import LoyaltyCardListScreen from '../../screens/patient/loyalty/LoyaltyCardListScreen';
import LoyaltyCardScreen from '../../screens/patient/loyalty/LoyaltyCardScreen';
import VoucherScreen from '../../screens/patient/loyalty/VoucherScreen';
import RewardEditorScreen from '../../screens/staff/loyalty/RewardEditorScreen';
import StaffMemberScreen from '../../screens/staff/loyalty/StaffMemberScreen';
import StaffRewardListScreen from '../../screens/staff/loyalty/StaffRewardListScreen';
import StaffVoucherScreen from '../../screens/staff/loyalty/StaffVoucherScreen';

export const loyaltyRoutes = {
  patient: {
    LoyaltyCard: LoyaltyCardScreen,
    LoyaltyCards: LoyaltyCardListScreen,
    Voucher: VoucherScreen,
  },
  staff: {
    RewardEditor: RewardEditorScreen,
    StaffMember: StaffMemberScreen,
    StaffRewards: StaffRewardListScreen,
    StaffVoucher: StaffVoucherScreen,
  },
  notifications: {
    loyalty_balance: pharmacyId => ({
      name: 'LoyaltyCard',
      params: { pharmacyId },
    }),
  },
};
