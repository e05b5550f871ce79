import {
  pageAdded,
  pageRemoved,
  pageReplaced,
  scanCleared,
  selectScanPages,
} from '../redux/slices/scanSlice';
import { compressImage } from './images';

/** Adds all of `images` or, when one cannot be read, none. */
export const addPages = images => async dispatch => {
  const pages = [];
  for (const image of images) {
    pages.push(await dispatch(compressImage(image)));
  }
  pages.forEach(page => dispatch(pageAdded(page)));
};

export const replacePage =
  (index, image) =>
  async (dispatch, getState, { adapters }) => {
    const previousPage = selectScanPages(getState())[index];
    const page = await dispatch(compressImage(image));
    dispatch(pageReplaced({ index, page }));
    await adapters.temporaryFiles.remove(previousPage.uri);
  };

export const removePage =
  index =>
  async (dispatch, getState, { adapters }) => {
    const page = selectScanPages(getState())[index];
    dispatch(pageRemoved(index));
    await adapters.temporaryFiles.remove(page.uri);
  };

export const discardScan =
  () =>
  async (dispatch, _getState, { adapters }) => {
    dispatch(scanCleared());
    await adapters.temporaryFiles.removeAll();
  };
