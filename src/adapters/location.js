import Geolocation from '@react-native-community/geolocation';

const POSITION_OPTIONS = {
  enableHighAccuracy: false,
  maximumAge: 300_000,
  timeout: 5_000,
};

// The permissions adapter owns the system prompt.
Geolocation.setRNConfiguration({ skipPermissionRequests: true });

export const location = {
  getPosition: () =>
    new Promise((resolve, reject) =>
      Geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({ lat: coords.latitude, lng: coords.longitude }),
        reject,
        POSITION_OPTIONS,
      ),
    ),
};
