import { createEmitter } from '../createEmitter';

export const systemDialogChanges = createEmitter();

/** Covers the app with `renderDialog(close)`, as a native screen would, and resolves the value passed to `close`. */
export const showSystemDialog = renderDialog =>
  new Promise(resolve => {
    const closeDialog = result => {
      systemDialogChanges.emit(null);
      resolve(result);
    };
    systemDialogChanges.emit(renderDialog(closeDialog));
  });
