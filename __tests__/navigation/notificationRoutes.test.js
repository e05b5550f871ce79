import openApi from '../../server/openapi.json';
import { NOTIFICATION_ROUTES } from '../../src/navigation/routes';

it('has a route for every notification kind of the server', () => {
  const kinds = openApi.components.schemas.NotificationKind.enum;

  expect(kinds.filter(kind => !NOTIFICATION_ROUTES[kind])).toEqual([]);
});
