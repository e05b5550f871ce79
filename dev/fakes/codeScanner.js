import { useEffect } from 'react';
import { createEmitter } from '../createEmitter';

export const createFakeCodeScanner = () => {
  const { emit, subscribe } = createEmitter();

  const CodeScannerView = ({ isActive, onScan }) => {
    useEffect(
      () => (isActive ? subscribe(onScan) : undefined),
      [isActive, onScan],
    );
    return null;
  };

  return { CodeScannerView, emitScan: emit };
};
