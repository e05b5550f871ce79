import { messagingApi } from '../../api/messaging';

export const syncThreads = () => dispatch =>
  dispatch(messagingApi.endpoints.listAllThreads.initiate()).unsubscribe;
