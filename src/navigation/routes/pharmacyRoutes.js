import AdviceArticleScreen from '../../screens/patient/advice/AdviceArticleScreen';
import AdviceListScreen from '../../screens/patient/advice/AdviceListScreen';
import PharmacyDetailScreen from '../../screens/patient/pharmacies/PharmacyDetailScreen';
import PharmacyPickerScreen from '../../screens/patient/pharmacies/PharmacyPickerScreen';
import AdviceEditorScreen from '../../screens/staff/advice/AdviceEditorScreen';
import StaffAdviceListScreen from '../../screens/staff/advice/StaffAdviceListScreen';
import OpeningExceptionEditorScreen from '../../screens/staff/pharmacy/OpeningExceptionEditorScreen';
import OpeningExceptionListScreen from '../../screens/staff/pharmacy/OpeningExceptionListScreen';
import OpeningHoursEditorScreen from '../../screens/staff/pharmacy/OpeningHoursEditorScreen';

export const pharmacyRoutes = {
  patient: {
    AdviceArticle: AdviceArticleScreen,
    AdviceList: AdviceListScreen,
    PharmacyDetail: PharmacyDetailScreen,
    PharmacyPicker: PharmacyPickerScreen,
  },
  staff: {
    AdviceEditor: AdviceEditorScreen,
    OpeningExceptionEditor: OpeningExceptionEditorScreen,
    OpeningExceptionList: OpeningExceptionListScreen,
    OpeningHoursEditor: OpeningHoursEditorScreen,
    StaffAdviceList: StaffAdviceListScreen,
  },
};
