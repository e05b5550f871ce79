import ImageViewerScreen from '../../screens/common/images/ImageViewerScreen';
import ConfirmSendScreen from '../../screens/patient/prescriptions/ConfirmSendScreen';
import PrescriptionDetailScreen from '../../screens/patient/prescriptions/PrescriptionDetailScreen';
import RenewalScreen from '../../screens/patient/prescriptions/RenewalScreen';
import ScanCameraScreen from '../../screens/patient/scan/ScanCameraScreen';
import ScanReviewScreen from '../../screens/patient/scan/ScanReviewScreen';
import StaffPrescriptionScreen from '../../screens/staff/prescriptions/StaffPrescriptionScreen';

const getDetailRoute = prescriptionId => ({
  name: 'PrescriptionDetail',
  params: { prescriptionId },
});

export const prescriptionRoutes = {
  patient: {
    ConfirmSend: ConfirmSendScreen,
    ImageViewer: ImageViewerScreen,
    PrescriptionDetail: PrescriptionDetailScreen,
    Renewal: RenewalScreen,
    ScanCamera: ScanCameraScreen,
    ScanReview: ScanReviewScreen,
  },
  staff: {
    ImageViewer: ImageViewerScreen,
    StaffPrescription: StaffPrescriptionScreen,
  },
  notifications: {
    prescription_status: getDetailRoute,
    prescription_update: getDetailRoute,
    prescription_pickup_reminder: getDetailRoute,
    prescription_renewal: getDetailRoute,
    prescription_new: prescriptionId => ({
      name: 'StaffPrescription',
      params: { prescriptionId },
    }),
    prescription_withdrawn: () => ({
      name: 'StaffTabs',
      params: { screen: 'StaffInbox' },
      options: { pop: true },
    }),
  },
};
