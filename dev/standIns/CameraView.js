import { useImperativeHandle, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { chooseImageFiles } from './gallery';
import { createSpecimen, getSpecimens } from './specimens';
import StandInButton from './StandInButton';
import { createImage } from './temporaryFiles';

/** Shows a specimen, or a chosen file, as the viewfinder. Each photo advances to the next specimen. */
const CameraView = ({ ref, style }) => {
  const [specimens, setSpecimens] = useState(getSpecimens);

  const showNextSpecimen = () =>
    setSpecimens(([first, ...others]) => [...others, first]);

  const showChosenFile = async () => {
    const files = await chooseImageFiles(1);
    setSpecimens([...files.map(createSpecimen), ...specimens]);
  };

  useImperativeHandle(ref, () => ({
    takePhoto: async () => {
      showNextSpecimen();
      return createImage(specimens[0].blob);
    },
  }));

  return (
    <View style={[styles.viewfinder, style]}>
      <Image
        source={{ uri: specimens[0].uri }}
        resizeMode="contain"
        style={styles.specimen}
      />
      <View style={styles.controls}>
        <StandInButton label="Other specimen" onPress={showNextSpecimen} />
        <StandInButton label="Use a file" onPress={showChosenFile} />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  viewfinder: {
    alignItems: 'center',
    backgroundColor: '#3B332C',
    justifyContent: 'center',
  },
  specimen: { height: '72%', width: '80%' },
  controls: { flexDirection: 'row', gap: 8, position: 'absolute', bottom: 36 },
});

export default CameraView;
