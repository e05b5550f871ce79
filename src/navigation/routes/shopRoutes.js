import ReservationListScreen from '../../screens/patient/reservations/ReservationListScreen';
import ReservationScreen from '../../screens/patient/reservations/ReservationScreen';
import CartScreen from '../../screens/patient/shop/CartScreen';
import ProductScreen from '../../screens/patient/shop/ProductScreen';
import ShopScreen from '../../screens/patient/shop/ShopScreen';
import ScanCodeScreen from '../../screens/staff/codes/ScanCodeScreen';
import ProductEditorScreen from '../../screens/staff/products/ProductEditorScreen';
import StaffProductListScreen from '../../screens/staff/products/StaffProductListScreen';
import StaffProductScreen from '../../screens/staff/products/StaffProductScreen';
import StaffReservationScreen from '../../screens/staff/reservations/StaffReservationScreen';

const getPatientRoute = reservationId => ({
  name: 'Reservation',
  params: { reservationId },
});

const getStaffRoute = reservationId => ({
  name: 'StaffReservation',
  params: { reservationId },
});

export const shopRoutes = {
  patient: {
    Cart: CartScreen,
    Product: ProductScreen,
    Reservation: ReservationScreen,
    Reservations: ReservationListScreen,
    Shop: ShopScreen,
  },
  staff: {
    ProductEditor: ProductEditorScreen,
    ScanCode: ScanCodeScreen,
    StaffProduct: StaffProductScreen,
    StaffProducts: StaffProductListScreen,
    StaffReservation: StaffReservationScreen,
  },
  notifications: {
    reservation_new: getStaffRoute,
    reservation_reminder: getPatientRoute,
    reservation_status: getPatientRoute,
    reservation_withdrawn: getStaffRoute,
  },
};
