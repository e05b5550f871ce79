/** Returns `apiUrl`. A release build accepts only https, from which the socket derives wss. */
export const requireSecureUrl = apiUrl => {
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`API_URL must start with https://, but is ${apiUrl}.`);
  }
  return apiUrl;
};
