const CENTRAL_LYON = { lat: 45.76442, lng: 4.83566 };

/** The location adapter of the preview and of Jest. */
export const fixedLocation = { getPosition: async () => CENTRAL_LYON };
