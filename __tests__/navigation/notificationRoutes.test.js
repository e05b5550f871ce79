import openApi from '../../server/openapi.json';
import { NOTIFICATION_ROUTES } from '../../src/navigation/routes';

it('has a route for every notification kind of the server', () => {
  expect(Object.keys(NOTIFICATION_ROUTES).sort()).toEqual(
    [...openApi.components.schemas.NotificationKind.enum].sort(),
  );
});
