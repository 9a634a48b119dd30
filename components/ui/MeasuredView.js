import { useState } from 'react';
import { View } from 'react-native';

/** A view that renders `children({ width, height })` once it has been laid out. */
export function MeasuredView({ children, ...viewProps }) {
  const [size, setSize] = useState(null);

  function handleLayout(event) {
    const { width, height } = event.nativeEvent.layout;
    setSize({ width, height });
  }

  return (
    <View testID="measuredView" onLayout={handleLayout} {...viewProps}>
      {size && children(size)}
    </View>
  );
}
