module.exports = {
  dependencies: {
    // iOS reads QR codes by itself, and ML Kit doesn't link for simulators on Apple silicon.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
