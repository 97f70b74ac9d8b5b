import { useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { getSampleUrl, listSampleNames } from '../browser/staticFiles';

/** Shows the first sample photo, which is also what the fake camera captures. */
const Viewfinder = ({ isStreaming, isTorchOn, style }) => {
  const [sampleName, setSampleName] = useState(null);

  useEffect(() => {
    listSampleNames().then(([firstName]) => setSampleName(firstName));
  }, []);

  return (
    <View style={style} testID="camera-view">
      {isStreaming && sampleName && (
        <Image
          source={{ uri: getSampleUrl(sampleName) }}
          style={[StyleSheet.absoluteFill, isTorchOn && styles.torchOn]}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  torchOn: { filter: 'brightness(1.25)' },
});

export default Viewfinder;
