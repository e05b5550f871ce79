import { useMemo, useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { cropBitmap, rotateBitmapClockwise } from './canvas';
import StandInButton from './StandInButton';

const CANVAS_STYLE = { flex: 1, minHeight: 0, objectFit: 'contain' };

const CropDialog = ({ bitmap, labels, onClose }) => {
  const [rotated, setRotated] = useState(bitmap);
  const [insetPercent, setInsetPercent] = useState(0);
  const cropped = useMemo(
    () => cropBitmap(rotated, insetPercent / 100),
    [rotated, insetPercent],
  );

  const drawPreview = canvas =>
    canvas?.getContext('2d').drawImage(cropped, 0, 0);

  return (
    <View role="dialog" aria-label={labels.title} style={styles.dialog}>
      <Text style={styles.title}>{labels.title}</Text>
      <canvas
        ref={drawPreview}
        width={cropped.width}
        height={cropped.height}
        style={CANVAS_STYLE}
      />
      <input
        type="range"
        aria-label="Margin to remove"
        max={40}
        value={insetPercent}
        onChange={event => setInsetPercent(event.target.valueAsNumber)}
      />
      <View style={styles.buttons}>
        <StandInButton
          label={labels.cancelLabel}
          onPress={() => onClose(null)}
        />
        <StandInButton
          label="Rotate"
          onPress={() => setRotated(rotateBitmapClockwise(rotated))}
        />
        <StandInButton
          label={labels.confirmLabel}
          onPress={() => onClose(cropped)}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  dialog: { backgroundColor: 'black', flex: 1, gap: 16, padding: 24 },
  title: {
    color: 'white',
    fontFamily: 'Lato-Bold',
    fontSize: 18,
    textAlign: 'center',
  },
  buttons: { flexDirection: 'row', justifyContent: 'space-between' },
});

export default CropDialog;
