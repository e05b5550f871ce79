import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { downloadExport } from '../../../sync/accountExport';
import { showErrorToast } from '../../../utils/toasts';

/** The size is an estimate, so only the end of the body shows completion. */
const MAX_PERCENT = 99;

/** `step` is 'idle', 'confirming', 'downloading' or 'ready'. The file lasts until the unmount. */
const useAccountExport = estimatedBytes => {
  const dispatch = useDispatch();
  const controllerRef = useRef(null);
  const [step, setStep] = useState('idle');
  const [percent, setPercent] = useState(0);
  const [file, setFile] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const requestPassword = () => {
    setError(null);
    setStep('confirming');
  };

  const cancelExport = () => {
    controllerRef.current?.abort();
    setStep('idle');
  };

  /** Throws an error that precedes the first byte, so that the password sheet shows it. */
  const startExport = async password => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    let hasStarted = false;
    const onProgress = byteCount => {
      hasStarted = true;
      setStep('downloading');
      setPercent(
        Math.min(
          MAX_PERCENT,
          Math.floor((100 * byteCount) / Math.max(estimatedBytes, 1)),
        ),
      );
    };

    try {
      const downloadedFile = await dispatch(
        downloadExport({ password, signal, onProgress }),
      );
      if (!signal.aborted) {
        setFile(downloadedFile);
        setStep('ready');
        downloadedFile.openShareSheet().catch(showErrorToast);
      }
    } catch (downloadError) {
      if (signal.aborted) {
        return;
      }
      if (!hasStarted) {
        throw downloadError;
      }
      setError(downloadError);
      setStep('idle');
    }
  };

  const shareExport = () => file.openShareSheet().catch(showErrorToast);

  return {
    step,
    percent,
    error,
    requestPassword,
    startExport,
    cancelExport,
    shareExport,
  };
};

export default useAccountExport;
