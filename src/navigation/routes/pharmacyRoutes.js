import PharmacyPickerScreen from '../../screens/patient/pharmacies/PharmacyPickerScreen';

export const pharmacyRoutes = {
  patient: { PharmacyPicker: PharmacyPickerScreen },
};
