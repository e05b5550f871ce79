import { Asset } from 'expo-asset';

const SPECIMEN_MODULES = [
  require('../specimens/prescription-1.jpg'),
  require('../specimens/prescription-2.jpg'),
  require('../specimens/prescription-3.jpg'),
];

let specimens = [];

export const createSpecimen = blob => ({
  blob,
  uri: URL.createObjectURL(blob),
});

const downloadSpecimen = async assetModule => {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  return createSpecimen(await response.blob());
};

/** Runs before the app starts, so that the camera works offline. */
export const loadSpecimens = async () => {
  specimens = await Promise.all(SPECIMEN_MODULES.map(downloadSpecimen));
};

export const getSpecimens = () => specimens;
