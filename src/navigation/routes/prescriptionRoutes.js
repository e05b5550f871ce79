import ImageViewerScreen from '../../screens/common/images/ImageViewerScreen';
import ConfirmSendScreen from '../../screens/patient/prescriptions/ConfirmSendScreen';
import PrescriptionDetailScreen from '../../screens/patient/prescriptions/PrescriptionDetailScreen';
import ScanCameraScreen from '../../screens/patient/scan/ScanCameraScreen';
import ScanReviewScreen from '../../screens/patient/scan/ScanReviewScreen';
import StaffPrescriptionScreen from '../../screens/staff/prescriptions/StaffPrescriptionScreen';

export const prescriptionRoutes = {
  patient: {
    ConfirmSend: ConfirmSendScreen,
    ImageViewer: ImageViewerScreen,
    PrescriptionDetail: PrescriptionDetailScreen,
    ScanCamera: ScanCameraScreen,
    ScanReview: ScanReviewScreen,
  },
  staff: {
    ImageViewer: ImageViewerScreen,
    StaffPrescription: StaffPrescriptionScreen,
  },
  notifications: {
    prescription_status: prescriptionId => ({
      name: 'PrescriptionDetail',
      params: { prescriptionId },
    }),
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
