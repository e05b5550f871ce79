import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { systemDialogChanges } from './systemDialog';

const SystemDialogHost = ({ children }) => {
  const [dialog, setDialog] = useState(null);

  useEffect(() => systemDialogChanges.subscribe(setDialog), []);

  return (
    <>
      <View aria-hidden={dialog !== null} style={StyleSheet.absoluteFill}>
        {children}
      </View>
      {dialog && <View style={StyleSheet.absoluteFill}>{dialog}</View>}
    </>
  );
};

export default SystemDialogHost;
